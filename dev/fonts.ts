import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import {FONT_FAMILY} from '../src/styles/theme';

const FONT_URLS: Record<string, string> = {
  300: require('@expo-google-fonts/inter/300Light/Inter_300Light.ttf'),
  400: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  500: require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'),
  600: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

/** Registers the icon fonts, and the weights that app.config.ts embeds in the phone apps. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    Feather.loadFont(),
    Ionicons.loadFont(),
    ...Object.entries(FONT_URLS).map(async ([weight, url]) =>
      document.fonts.add(
        await new FontFace(FONT_FAMILY, `url("${url}")`, {weight}).load(),
      ),
    ),
  ]);
}
