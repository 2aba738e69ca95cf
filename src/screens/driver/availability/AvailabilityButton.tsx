import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Dialog} from '../../../components/Dialog';
import {Icon} from '../../../components/Icon';
import {getCircleStyle} from '../../../components/IconBadge';
import {LocationAccessDialog} from '../../../components/LocationAccessDialog';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {createStyleHook, useTheme} from '../../../theme/ThemeContext';
import {floatingShadow, spacing} from '../../../theme/tokens';
import {useRefusalContent, type Refusal} from './refusals';
import {useAvailabilityToggle} from './useAvailabilityToggle';

function RefusalDialog({
  refusal,
  onClose,
}: {
  refusal: Refusal;
  onClose: () => void;
}) {
  const content = useRefusalContent(refusal, onClose);
  return <Dialog isVisible tone="warning" onClose={onClose} {...content} />;
}

/** The raised button at the centre of the tab bar. */
export function AvailabilityButton() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {isAvailable, isPending, refusal, ...toggle} = useAvailabilityToggle();
  const label = t(
    isAvailable ? 'driver.availability.stop' : 'driver.availability.start',
  );
  const color = isAvailable ? 'onPrimary' : 'onFill';

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isPending}
        disabled={isPending}
        style={styles.button}
        onPress={toggle.toggleAvailability}>
        <View style={[styles.circle, !isAvailable && styles.startCircle]}>
          {isPending ? (
            <ActivityIndicator color={colors[color]} />
          ) : (
            <Icon name="power" size={26} color={color} />
          )}
        </View>
        <Text
          variant={isAvailable ? 'caption' : 'tag'}
          color={isAvailable ? 'secondary' : 'success'}
          maxFontSizeMultiplier={1}
          numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
      <LocationAccessDialog {...toggle.locationDialogProps} />
      {refusal && (
        <RefusalDialog refusal={refusal} onClose={toggle.dismissRefusal} />
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flex: 1,
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    marginTop: -22,
    paddingBottom: spacing.xs,
  },
  circle: {...getCircleStyle(56, colors.primary), boxShadow: floatingShadow},
  startCircle: {backgroundColor: colors.successFill},
}));
