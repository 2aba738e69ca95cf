import {View, type ViewStyle} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {TONES, type Tone} from '../theme/tokens';
import {Icon, type IconName} from './Icon';

export function getCircleStyle(
  size: number,
  backgroundColor: string,
): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({name, tone = 'accent', size = 40}: IconBadgeProps) {
  const {colors} = useTheme();
  return (
    <View style={getCircleStyle(size, colors[TONES[tone].tint])}>
      <Icon name={name} size={size / 2} color={TONES[tone].color} />
    </View>
  );
}
