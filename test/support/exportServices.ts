/** The platform services of an export. */
import {readFileSync} from 'node:fs';

const FONT_MODULES = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
];

export const readFontFiles = () =>
  FONT_MODULES.map(name => new Uint8Array(readFileSync(require.resolve(name))));

export function createTestShareSheet() {
  /** The chunks of each file that exists, by its name. */
  const files = new Map<string, Uint8Array[]>();
  return {
    files,
    async createFile(fileName: string) {
      const chunks: Uint8Array[] = [];
      files.clear();
      files.set(fileName, chunks);
      return {
        appendBytes: async (bytes: Uint8Array) => chunks.push(bytes),
        deleteFile: async () => files.delete(fileName),
      };
    },
  };
}
