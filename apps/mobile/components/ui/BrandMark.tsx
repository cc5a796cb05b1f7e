import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../lib/tokens';

/** The letter ㅅ of 살핌 as a roof over a cross. assets/mark.svg holds the same drawing. */
export function BrandMark({ size = 44 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 96 96"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect width={96} height={96} rx={28} fill={PALETTES.light.solid} />
        <Path
          d="M21 54C34 48 44 37 48 24C52 37 62 48 75 54"
          stroke={PALETTES.light.onSolid}
          strokeWidth={10}
        />
        <Path
          d="M48 56V73M39.5 64.5H56.5"
          stroke={PALETTES.dark.tones.mint.strong}
          strokeWidth={8}
        />
      </Svg>
    </View>
  );
}
