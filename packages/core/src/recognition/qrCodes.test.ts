import encodeQR from 'qr';
import {decodeQrCodes} from './qrCodes';
import {createImageSource} from './testing';

const IMAGE_SIZE = {width: 700, height: 700};
const FAPIAO_PAYLOAD = '01,32,,26312000000123456789,1280.00,20261108,,A6A1';
const DENSE_PAYLOAD = 'ARXZhdi32LnZhSDYp9mE2LHZitin2LYCDzMxMDEy'.repeat(13);

/** Returns a function that tests whether a point is on a dark module. */
function createQrCode(payload, {left, top, moduleSize, degrees = 0}) {
  const modules = encodeQR(payload, 'raw');
  const cos = Math.cos((degrees * Math.PI) / 180) / moduleSize;
  const sin = Math.sin((degrees * Math.PI) / 180) / moduleSize;
  const {floor} = Math;
  return (x, y) =>
    modules[floor((y - top) * cos - (x - left) * sin)]?.[
      floor((x - left) * cos + (y - top) * sin)
    ];
}

it.each([
  [
    'a small code in a corner',
    FAPIAO_PAYLOAD,
    {left: 0, top: 0, moduleSize: 3},
  ],
  [
    'a code that fills the image',
    FAPIAO_PAYLOAD,
    {left: 0, top: 0, moduleSize: 18},
  ],
  [
    'a code at 45 degrees',
    FAPIAO_PAYLOAD,
    {left: 350, top: 100, moduleSize: 6, degrees: 45},
  ],
  [
    'a dense code that is upside down',
    DENSE_PAYLOAD,
    {left: 600, top: 640, moduleSize: 5, degrees: 185},
  ],
])('decodes %s', async (_, payload, placement) => {
  const source = createImageSource(
    IMAGE_SIZE,
    createQrCode(payload, placement),
  );
  expect(await decodeQrCodes(source)).toEqual([payload]);
});

it('decodes faded print', async () => {
  const isInk = createQrCode(FAPIAO_PAYLOAD, {
    left: 90,
    top: 90,
    moduleSize: 5,
  });
  const source = createImageSource(IMAGE_SIZE, isInk, {ink: 130, paper: 185});
  expect(await decodeQrCodes(source)).toEqual([FAPIAO_PAYLOAD]);
});

it('decodes each of two adjacent codes once', async () => {
  const codes = [
    createQrCode(FAPIAO_PAYLOAD, {left: 50, top: 50, moduleSize: 4}),
    createQrCode('https://example.com/survey', {
      left: 220,
      top: 50,
      moduleSize: 4,
    }),
  ];
  const source = createImageSource(IMAGE_SIZE, (x, y) =>
    codes.some(isInk => isInk(x, y)),
  );
  expect((await decodeQrCodes(source)).sort()).toEqual([
    FAPIAO_PAYLOAD,
    'https://example.com/survey',
  ]);
});

it('skips the decoder for an image with only a barcode', async () => {
  const source = createImageSource(
    IMAGE_SIZE,
    x => '10111010'[Math.floor(x / 4) % 8] === '1',
  );
  const renderRegion = jest.fn();
  const readPixels = () => source.readPixels();
  expect(
    await decodeQrCodes({...IMAGE_SIZE, readPixels, renderRegion}),
  ).toEqual([]);
  expect(renderRegion).not.toHaveBeenCalled();
});
