import {getSkiaExports} from '@shopify/react-native-skia/lib/commonjs/headless';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

/** Loads Skia's WebAssembly build in Node. */
export async function loadSkia() {
  await LoadSkiaWeb();
  return getSkiaExports().Skia;
}
