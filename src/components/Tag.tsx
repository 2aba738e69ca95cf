import {StyleSheet} from 'react-native';
import {useTheme} from '../theme/ThemeContext';
import {radii, spacing, TONES, type Tone} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({label, tone = 'accent', icon}: TagProps) {
  const {colors} = useTheme();
  const {color, tint} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.tag, {backgroundColor: colors[tint]}]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="tag" color={color} isTabular>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: radii.tag,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
