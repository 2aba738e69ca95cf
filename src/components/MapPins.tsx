import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../theme/ThemeContext';
import {floatingShadow, radii, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {getCircleStyle} from './IconBadge';
import {Text} from './Text';

const HALO_SIZE = 84;

/** A fixed box with the pin at its centre, because Android clips a marker to its bounds. */
function PinFrame({
  label,
  isInverted,
  children,
}: PropsWithChildren<{label?: string; isInverted?: boolean}>) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      {label && (
        <View style={[styles.label, isInverted && styles.invertedLabel]}>
          <Text
            variant="tag"
            color={isInverted ? 'background' : 'text'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PickupPin({label}: {label?: string}) {
  const styles = useStyles();
  return (
    <PinFrame label={label}>
      <View style={styles.halo} />
      <View style={[styles.pin, styles.pickup]} />
    </PinFrame>
  );
}

export function DestinationPin({label}: {label?: string}) {
  const styles = useStyles();
  return (
    <PinFrame label={label}>
      <View style={[styles.pin, styles.destination]} />
    </PinFrame>
  );
}

export function TaxiPin({label}: {label?: string}) {
  const styles = useStyles();
  return (
    <PinFrame label={label} isInverted>
      <View style={[styles.pin, styles.taxi]}>
        <Icon name="car-sport" size={20} color="onPrimary" />
      </View>
    </PinFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    width: 180,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: {
    ...getCircleStyle(HALO_SIZE, colors.pickup),
    position: 'absolute',
    opacity: 0.2,
  },
  pin: {borderWidth: 3, borderColor: colors.onFill, boxShadow: floatingShadow},
  pickup: getCircleStyle(22, colors.pickup),
  destination: {
    width: 20,
    height: 20,
    borderRadius: 6,
    backgroundColor: colors.destination,
  },
  taxi: getCircleStyle(42, colors.primary),
  label: {
    position: 'absolute',
    top: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  invertedLabel: {backgroundColor: colors.text},
}));
