import {type SkData, Skia} from '@shopify/react-native-skia';
import {Asset} from 'expo-asset';

/**
 * Reads the fonts for Latin, Chinese and Arabic text from the app's bundle, followed by `fallbackAssets`. On a phone,
 * Skia takes other scripts and emoji from the system's fonts.
 */
export async function loadWatermarkFonts(
  fallbackAssets: number[] = [],
): Promise<SkData[]> {
  const assets = await Asset.loadAsync([
    require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    require('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
    require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    ...fallbackAssets,
  ]);
  return Promise.all(
    assets.map(({localUri, uri}) => Skia.Data.fromURI(localUri ?? uri)),
  );
}
