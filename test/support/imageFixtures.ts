/** Byte-level image fixtures, for Jest and the browser tests. */

/** A big-endian TIFF block: orientation 6 (rotate 90° clockwise to display), and a GPS latitude of 24° 42' N. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000',
    '0000001800000001 0000002a00000001 0000000000000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

export function addExifRotationAndPosition(jpegBytes: Uint8Array): Buffer {
  return Buffer.concat([
    jpegBytes.subarray(0, 2),
    EXIF_SEGMENT,
    jpegBytes.subarray(2),
  ]);
}

function encodeUint32(value: number): Buffer {
  return Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
}

export function createPngHeader(width: number, height: number): Buffer {
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    ...[width, height, 0].map(encodeUint32),
  ]);
}

function createBox(type: string, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([encodeUint32(content.length + 4), content]);
}

/** Item 1 is the primary image, and property 1 is its size. */
export function createHeicHeader(width: number, height: number): Buffer {
  const properties = createBox(
    'ipco',
    createBox('ispe', ...[0, width, height].map(encodeUint32)),
  );
  const associations = createBox(
    'ipma',
    Buffer.from('000000000000000100010101', 'hex'),
  );
  return Buffer.concat([
    createBox('ftyp', Buffer.from('heic\0\0\0\0mif1')),
    createBox(
      'meta',
      encodeUint32(0),
      createBox('pitm', Buffer.from('000000000001', 'hex')),
      createBox('iprp', properties, associations),
    ),
  ]);
}
