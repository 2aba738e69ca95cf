import {View} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {TONES} from '../theme/tokens';
import {getCircleStyle} from './IconBadge';
import {Text} from './Text';

const AVATAR_TONES = [TONES.success, TONES.accent, TONES.error, TONES.warning];

export function Avatar({name, size = 44}: {name: string; size?: number}) {
  const {colors} = useTheme();
  const initial = Array.from(name)[0]?.toUpperCase() ?? '?';
  const tone =
    AVATAR_TONES[initial.charCodeAt(0) % AVATAR_TONES.length] ?? TONES.accent;
  return (
    <View style={getCircleStyle(size, colors[tone.tint])} aria-hidden>
      <Text
        variant="title"
        color={tone.color}
        maxFontSizeMultiplier={1}
        style={{fontSize: size * 0.38, lineHeight: size * 0.55}}>
        {initial}
      </Text>
    </View>
  );
}
