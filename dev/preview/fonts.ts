import mediumUrl from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semiBoldUrl from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import boldUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import extraBoldUrl from '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf';
import { FONT_FAMILY } from '@salpim/mobile/lib/tokens';

const FONT_URLS = { 500: mediumUrl, 600: semiBoldUrl, 700: boldUrl, 800: extraBoldUrl };

/** Does in the browser what the expo-font config plugin does in a native build. */
export function registerFonts(): void {
  for (const [weight, url] of Object.entries(FONT_URLS)) {
    document.fonts.add(new FontFace(FONT_FAMILY, `url("${url}")`, { weight }));
  }
}
