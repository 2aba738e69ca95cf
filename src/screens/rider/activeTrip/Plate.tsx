import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {createStyleHook} from '../../../theme/ThemeContext';
import {lightColors, spacing} from '../../../theme/tokens';

/** A Finnish number plate, black on white in both themes. */
export function Plate({plate}: {plate: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rider.trip.plate', {plate})}
      style={styles.plate}>
      <View style={styles.band}>
        <Text variant="tag" color="onFill" maxFontSizeMultiplier={1}>
          FIN
        </Text>
      </View>
      <Text variant="header" maxFontSizeMultiplier={1.4} style={styles.number}>
        {plate}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: lightColors.text,
    backgroundColor: colors.onFill,
  },
  band: {
    justifyContent: 'flex-end',
    paddingHorizontal: 3,
    paddingBottom: 1,
    backgroundColor: colors.gradientStart,
  },
  number: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    color: lightColors.text,
  },
}));
