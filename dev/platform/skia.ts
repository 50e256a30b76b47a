import {Skia} from '@shopify/react-native-skia';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

/** Skia's module reads the CanvasKit global when it is evaluated, which inline requires defer to its first use. */
export async function loadSkia(): Promise<typeof Skia> {
  await LoadSkiaWeb({
    locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm'),
  });
  return Skia;
}
