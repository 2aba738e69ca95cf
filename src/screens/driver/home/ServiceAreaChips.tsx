import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DriverSettings} from '../../../api/driverSettings';
import {useMe} from '../../../api/me';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Layout';
import {shortenLabel} from '../../../lib/stops';
import {RadiusSheet} from './RadiusSheet';

export function ServiceAreaChips({settings}: {settings: DriverSettings}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMe().role === 'companyAdmin';
  const [isRadiusVisible, setIsRadiusVisible] = useState(false);
  const {radiusKm, returnToLabel} = settings;

  return (
    <Row wrap style={styles.chips}>
      <Chip
        icon="radio-outline"
        label={t('driver.radius.within', {km: radiusKm})}
        opensSheet
        onPress={() => setIsRadiusVisible(true)}
      />
      <Chip
        icon="return-down-back"
        label={
          returnToLabel
            ? t('driver.returnTo.place', {place: shortenLabel(returnToLabel)})
            : t('driver.returnTo.unset')
        }
        opensSheet
        onPress={() => navigation.navigate('ReturnTo')}
      />
      {isAdmin && (
        <Chip
          icon="business-outline"
          label={t('common.tabs.CompanyHome')}
          onPress={() => navigation.navigate('Company')}
        />
      )}
      {isRadiusVisible && (
        <RadiusSheet
          initialKm={radiusKm}
          onClose={() => setIsRadiusVisible(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({chips: {rowGap: 0, marginVertical: -4}});
