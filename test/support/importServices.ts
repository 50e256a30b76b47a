/** The platform services of an import, on the files of the in-memory `FileStorage`. Skia stands in for the codecs. */
import {scaleSize} from '@tallygoose/core/recognition';
import {EncryptedPdfError} from '../../src/platform/pdfRenderer';

/** Returns what `draw(canvas, Skia)` paints on a transparent canvas, as a `png`, `jpeg` or `webp` file. */
export function createImageBytes(format, {width, height}, draw) {
  // Benchmarks use the test platform outside Jest, where Skia cannot be imported.
  const {ImageFormat, Skia} = require('@shopify/react-native-skia');
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  draw(canvas, Skia);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat[format.toUpperCase()], 90);
  image.dispose();
  surface.dispose();
  return bytes;
}

export function createJpegBytes(size = {width: 60, height: 80}) {
  return createImageBytes('jpeg', size, (canvas, Skia) =>
    canvas.clear(Skia.Color('white')),
  );
}

/** Returns the minimal content from which the stand-in `pdfRenderer` reads a page count. */
export function createPdfBytes(pageCount = 1) {
  return new Uint8Array(Buffer.from(`%PDF-1.7 /Count ${pageCount}`));
}

export function createImportServices(fileStorage) {
  const bytesByUri = new Map();
  const readUri = async uri =>
    bytesByUri.get(uri) ?? fileStorage.readFile(uri.replace('memory:', ''));

  return {
    externalFiles: {
      /** Returns an `ExternalFile` with this content. */
      addFile(bytes = createJpegBytes(), name = 'receipt.jpg') {
        const uri = `external:${bytesByUri.size}`;
        bytesByUri.set(uri, new Uint8Array(bytes));
        return {uri, name, mimeType: null, byteCount: bytes.length};
      },
      readFile: async (uri, maxByteCount) =>
        (await readUri(uri)).slice(0, maxByteCount),
      async transcodeImage(uri, {format, scale}) {
        const {Skia} = require('@shopify/react-native-skia');
        const image = Skia.Image.MakeImageFromEncoded(
          Skia.Data.fromBytes(await readUri(uri)),
        );
        const size = scaleSize(
          {width: image.width(), height: image.height()},
          scale,
        );
        return createImageBytes(format, size, canvas => {
          canvas.scale(scale, scale);
          canvas.drawImage(image, 0, 0);
        });
      },
    },

    loadSkia: async () => require('@shopify/react-native-skia').Skia,

    pdfRenderer: {
      async openDocument(uri) {
        const content = Buffer.from(await readUri(uri)).toString('latin1');
        if (content.includes('/Encrypt')) {
          throw new EncryptedPdfError();
        }
        return {
          pageCount: Number(content.match(/\/Count (\d+)/)[1]),
          getPageSize: async () => ({width: 595, height: 842}),
          renderPage: async () => createJpegBytes(),
          close: async () => {},
        };
      },
    },

    textRecognizer: {recognizeText: async () => ({text: '', qrPayloads: []})},
  };
}
