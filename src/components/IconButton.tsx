import {useTheme} from '../theme/ThemeContext';
import {floatingShadow, sizes, type ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {getCircleStyle} from './IconBadge';
import {Touchable, type TouchableProps} from './Touchable';

const DISABLED_OPACITY = 0.5;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `floating` lies over a map. */
  variant?: 'inset' | 'floating' | 'plain';
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'inset',
  color = 'text',
  size = sizes.touchTarget,
  style,
  ...props
}: IconButtonProps) {
  const {colors} = useTheme();
  const fills = {
    inset: colors.inset,
    floating: colors.card,
    plain: 'transparent',
  };
  return (
    <Touchable
      aria-label={label}
      style={[
        getCircleStyle(size, fills[variant]),
        variant === 'floating' && {boxShadow: floatingShadow},
        props.disabled && {opacity: DISABLED_OPACITY},
        style,
      ]}
      {...props}>
      <Icon name={icon} color={props.disabled ? 'secondary' : color} />
    </Touchable>
  );
}
