import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {
  getCurrentVehicle,
  useUpdateDriverSettings,
  type DriverSettings,
} from '../../../api/driverSettings';
import {useMe} from '../../../api/me';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useServerTime} from '../../../hooks/useServerTime';
import {convertToHelsinki} from '../../../lib/helsinkiTime';
import {getFirstName} from '../../../lib/text';
import {createStyleHook} from '../../../theme/ThemeContext';
import {sizes} from '../../../theme/tokens';
import {formatVehicle, VehicleSheet} from '../components/VehicleSheet';

const MIN_WIDTH_FOR_AVATAR = 360;
const MIN_TEXT_WIDTH = 140;

function getDayPart(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

/** The driver's name, vehicle and availability. A press changes the vehicle. */
export function Greeting({settings}: {settings: DriverSettings}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name} = useMe();
  const {width, fontScale} = useWindowDimensions();
  const update = useUpdateDriverSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const dayPart = getDayPart(convertToHelsinki(useServerTime(60_000)).hour());
  const {available, vehicles} = settings;
  const vehicle = getCurrentVehicle(settings);
  const hasChoice = vehicles.length > 1;
  const status = t(
    available ? 'driver.availability.on' : 'driver.availability.off',
  );
  useAnnouncement(status);

  // With large text the status tag wraps to a line of its own.
  const textStyle = [styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}];
  const closeSheet = () => setIsSheetVisible(false);
  const text = (
    <>
      <Text variant="header" maxFontSizeMultiplier={1.4}>
        {t(`driver.home.greeting.${dayPart}`, {name: getFirstName(name)})}
      </Text>
      <Row gap="xs">
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
          {vehicle ? formatVehicle(vehicle) : settings.companyName}
        </Text>
        {hasChoice && <Icon name="chevron-down" size={13} color="secondary" />}
      </Row>
    </>
  );

  return (
    <Row wrap>
      {width / fontScale >= MIN_WIDTH_FOR_AVATAR && (
        <View style={[styles.ring, available && styles.availableRing]}>
          <Avatar name={name} />
        </View>
      )}
      {hasChoice ? (
        <Touchable
          accessibilityHint={t('driver.vehicle.choose')}
          style={textStyle}
          onPress={() => setIsSheetVisible(true)}>
          {text}
        </Touchable>
      ) : (
        <Column style={textStyle}>{text}</Column>
      )}
      <Tag
        icon="ellipse"
        tone={available ? 'success' : 'neutral'}
        label={status}
      />
      <VehicleSheet
        isVisible={isSheetVisible}
        vehicles={vehicles}
        selectedId={vehicle?.id}
        onSelect={vehicleId =>
          update.mutate({vehicleId}, {onSuccess: closeSheet})
        }
        onClose={closeSheet}>
        <ErrorNotice error={update.error} />
      </VehicleSheet>
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  ring: {
    padding: 2,
    borderRadius: sizes.control / 2,
    borderWidth: 2,
    borderColor: colors.border,
  },
  availableRing: {borderColor: colors.pickup},
  text: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
}));
