import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isTransient} from '../api/ApiError';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {useIsNarrowScreen} from '../hooks/useScreenSize';
import {useTheme} from '../theme/ThemeContext';
import {radii, spacing, TONES, type Tone} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon = 'information-circle-outline',
  action,
}: NoticeProps) {
  const {colors} = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const {color, tint} = TONES[tone];
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.notice, {backgroundColor: colors[tint]}]}>
      {!isNarrowScreen && <Icon name={icon} color={color} />}
      <Column fill>
        {title && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text
          color={title ? 'text' : color}
          role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </Text>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

/** The translated failure of a write, with a retry button when a retry can help. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  const action =
    onRetry && isTransient(error)
      ? {label: t('common.retry'), onPress: () => onRetry()}
      : undefined;
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={message}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  notice: {padding: spacing.md, borderRadius: radii.control},
  action: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
