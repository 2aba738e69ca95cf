import {StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect, Text as SvgText} from 'react-native-svg';
import {Skyline} from '../../../components/illustrations/Skyline';
import {Taxi} from '../../../components/illustrations/Taxi';
import {useFormatter} from '../../../hooks/useFormatter';
import {useTheme} from '../../../theme/ThemeContext';
import {fonts, radii} from '../../../theme/tokens';

const FULL_SCENE = {top: 0, height: 236};
const CROPPED_SCENE = {top: 80, height: 150};

const PRICE_BUBBLES = [
  {priceCents: 5200, x: 68, y: 58, isLowest: false},
  {priceCents: 4500, x: 141, y: 22, isLowest: true},
  {priceCents: 4900, x: 258, y: 62, isLowest: false},
];

export function WelcomeIllustration({isCropped}: {isCropped: boolean}) {
  const {colors} = useTheme();
  const {formatPrice} = useFormatter();
  const {top, height} = isCropped ? CROPPED_SCENE : FULL_SCENE;

  return (
    <View aria-hidden style={[styles.frame, {aspectRatio: 360 / height}]}>
      <Svg width="100%" height="100%" viewBox={`0 ${top} 360 ${height}`}>
        <Skyline />
        <Taxi transform="translate(80 136)" />
        {PRICE_BUBBLES.map(({priceCents, x, y, isLowest}) => (
          <G
            key={priceCents}
            transform={`translate(${x} ${y + top * 0.8})`}
            fill={isLowest ? colors.successFill : colors.onFill}>
            <Rect x={-34} width={68} height={32} rx={16} />
            <Path d="M-7 31h14l-7 8z" />
            <SvgText
              y={21.5}
              textAnchor="middle"
              fontFamily={fonts.extraBold}
              fontSize={15}
              fill={isLowest ? colors.onFill : colors.gradientEnd}>
              {formatPrice(priceCents)}
            </SvgText>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', borderRadius: radii.sheet, overflow: 'hidden'},
});
