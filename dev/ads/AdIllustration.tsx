import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../src/theme';

/** A winding path through hills. It fills a parent with an aspect ratio of 4:3. */
export function AdIllustration() {
  const { colors, tones } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 240">
      <Rect width={320} height={240} fill={tones.amber.container} />
      <Circle cx={232} cy={78} r={34} fill={tones.amber.icon} opacity={0.35} />
      <Path d="M0 132Q70 62 150 122T320 112V240H0Z" fill={tones.teal.icon} opacity={0.35} />
      <Path d="M0 176Q90 118 190 146T320 142V240H0Z" fill={colors.accent} />
      <Path
        d="M96 240C150 212 232 206 196 186S130 164 160 140H165C146 162 196 166 220 182S196 222 172 240Z"
        fill={colors.accentContainer}
      />
    </Svg>
  );
}
