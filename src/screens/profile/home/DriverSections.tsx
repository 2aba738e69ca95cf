import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDriverSettings} from '../../../api/driverSettings';
import {useMe} from '../../../api/me';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {useFormatter} from '../../../hooks/useFormatter';
import {FigureTiles} from './FigureTiles';

export function DriverSections() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRating} = useFormatter();
  const isAdmin = useMe().role === 'companyAdmin';
  const {data: driver} = useDriverSettings();
  const rating = driver && formatRating(driver.ratingAvg);

  return (
    <>
      <FigureTiles
        figures={[
          {label: t('account.profile.rating'), value: rating},
          {
            label: t('account.profile.ratingCount', {
              count: driver?.ratingCount ?? 0,
            }),
            value: driver?.ratingCount,
          },
        ]}
      />
      <ListSection title={t('account.profile.driving')}>
        <ListRow
          icon="business-outline"
          title={t('company.title')}
          subtitle={driver?.companyName}
          onPress={isAdmin ? () => navigation.navigate('Company') : undefined}
        />
        <ListRow
          icon="star-outline"
          title={t('account.profile.reviews')}
          onPress={() => navigation.navigate('DriverReviews')}
        />
      </ListSection>
    </>
  );
}
