import {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';

const SPRUCE = 'M0-62l13 24H8l11 20h-7L22 0H3v6h-6V0h-19l10-18h-7l11-20h-5z';

/** Helsinki Cathedral, Kallio Church and spruces in a box of 360 × 236, for use inside an <Svg>. */
export function Skyline() {
  const {colors} = useTheme();
  return (
    <G>
      <Rect width={360} height={236} fill={colors.sky} />
      <Circle cx={44} cy={32} r={19} fill={colors.onFill} opacity={0.9} />
      <Path
        d="M0 200v-68h34v-20h32v34h22v-22l30-14 32 10V98q0-26 27-30V58h2V46h3v12h2v10q27 4 27 30v22l32-10 26 14v20h24v-36l10-38 10 38v22h30v12h17v58z"
        fill={colors.skyline}
      />
      <G fill={colors.pickup} opacity={0.5}>
        <Path d={SPRUCE} transform="translate(24 194)" />
        <Path d={SPRUCE} transform="translate(56 196) scale(0.7)" />
        <Path d={SPRUCE} transform="translate(336 196) scale(0.9)" />
      </G>
      <Rect y={197} width={360} height={39} fill={colors.road} />
    </G>
  );
}
