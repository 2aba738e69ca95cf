import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../hooks/useFormatter';
import {useServerTime} from '../hooks/useServerTime';
import {createStyleHook} from '../theme/ThemeContext';
import {radii, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';

/** The time left until `deadline`, rounded up: "8:42", "2 h 5 min" or "3 d 4 h". */
export function useCountdownText(deadline: string): string {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const seconds = Math.max(
    0,
    Math.ceil((Date.parse(deadline) - useServerTime()) / 1000),
  );
  const remaining = moment.duration(seconds, 'seconds');
  if (remaining.asDays() >= 1) {
    return t('common.time.daysAndHours', {
      days: remaining.days(),
      hours: remaining.hours(),
    });
  }
  return remaining.asHours() >= 1
    ? formatDuration(Math.ceil(remaining.asMinutes()))
    : moment.utc(seconds * 1000).format('m:ss');
}

export function Countdown({deadline}: {deadline: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const time = useCountdownText(deadline);
  return (
    <Row
      gap="xs"
      style={styles.pill}
      accessible
      role="timer"
      aria-label={t('common.time.left', {time})}>
      <Icon name="timer-outline" size={17} color="accent" />
      <Text
        variant="heading"
        color="accent"
        isTabular
        maxFontSizeMultiplier={1.2}>
        {time}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.accentTint,
  },
}));
