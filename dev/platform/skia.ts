import {Skia} from '@shopify/react-native-skia';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

let objectUrl: Promise<string> | undefined;

/** Holds Skia's WebAssembly in memory without starting it, so that it loads offline, as on a phone. */
export function downloadSkia(): Promise<string> {
  objectUrl ??= fetch(require('canvaskit-wasm/bin/full/canvaskit.wasm'))
    .then(response => response.blob())
    .then(URL.createObjectURL);
  return objectUrl;
}

/** Skia's module reads the CanvasKit global when it is evaluated, which inline requires defer to its first use. */
export async function loadSkia(): Promise<typeof Skia> {
  const wasmUrl = await downloadSkia();
  await LoadSkiaWeb({locateFile: () => wasmUrl});
  return Skia;
}
