/** Files that a picker or another app hands over by URI. They are temporary, unlike those of `FileStorage`. */
export interface ExternalFiles {
  getByteSize(uri: string): Promise<number>;
  readFile(uri: string): Promise<Uint8Array>;
  /**
   * Decodes an image with the system's codecs, which read HEIC and can downscale while decoding. Returns it upright,
   * with neither side longer than `maxSideLength` pixels. Only `png` keeps transparency.
   */
  transcodeImage(
    uri: string,
    options: {format: 'jpeg' | 'png'; maxSideLength: number},
  ): Promise<Uint8Array>;
}
