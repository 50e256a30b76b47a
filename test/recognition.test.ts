/** Runs the real models through the `extract` command, because ONNX Runtime cannot load inside Jest's sandbox. */
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createImageBytes, createJpegBytes} from './support/importServices';

const getSamplePath = name => path.resolve('dev/samples', name);
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'recognition-'));
afterAll(() => rmSync(temporaryDirectory, {recursive: true}));

function writeTemporaryFile(name, bytes) {
  const filePath = path.join(temporaryDirectory, name);
  writeFileSync(filePath, bytes);
  return filePath;
}

/** Places a sample on a dark table. */
function createRotatedPhoto(sampleName, degrees) {
  return createImageBytes(
    'jpeg',
    {width: 1200, height: 1200},
    (canvas, Skia) => {
      const bytes = new Uint8Array(readFileSync(getSamplePath(sampleName)));
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
      const scale = 1000 / image.height();
      canvas.clear(Skia.Color('saddlebrown'));
      canvas.translate(600, 600);
      canvas.rotate(degrees, 0, 0);
      canvas.scale(scale, scale);
      canvas.drawImageCubic(
        image,
        -image.width() / 2,
        -image.height() / 2,
        1 / 3,
        1 / 3,
      );
    },
  );
}

function extractFromImages(imagePaths) {
  const input = imagePaths
    .map(imagePath =>
      JSON.stringify({
        source: 'image',
        imagePath,
        sentAt: '2026-12-01T12:00:00+08:00',
        timeZone: 'Asia/Shanghai',
        locale: 'zh',
      }),
    )
    .join('\n');
  const output = execFileSync(
    process.execPath,
    ['--import=tsx', 'scripts/extract.ts'],
    {input, encoding: 'utf8'},
  );
  return output
    .trim()
    .split('\n')
    .flatMap(line => JSON.parse(line));
}

it('reads a sideways invoice, a skewed upside-down screen, an Arabic receipt and a blank image', () => {
  const drafts = extractFromImages([
    getSamplePath('synthetic-invoice-rotated-90.png'),
    writeTemporaryFile(
      'rotated.jpg',
      createRotatedPhoto('synthetic-wechat.png', 200),
    ),
    getSamplePath('synthetic-zatca.jpg'),
    writeTemporaryFile('blank.jpg', createJpegBytes({width: 1, height: 1})),
  ]);

  expect(drafts).toMatchObject([
    {
      amount: '1280.00',
      currency: 'CNY',
      merchant: expect.stringContaining('上海锦江饭店'),
    },
    {
      amount: '36.80',
      occurredAt: expect.stringContaining('2026-11-03T00:52'),
      merchant: expect.stringContaining('瑞幸咖啡'),
    },
    {amount: '115.00', currency: 'SAR', merchant: 'مطعم الرياض'},
    {amount: null, merchant: null},
  ]);
});
