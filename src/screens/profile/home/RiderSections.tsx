import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSavedPlaces} from '../../../api/savedPlaces';
import {useCurrentTrips} from '../../../api/trips';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {isUnfinished} from '../../../lib/trips';
import {FigureTiles} from './FigureTiles';

export function RiderSections() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tripCount = useCurrentTrips().data?.filter(isUnfinished).length;
  const placeCount = useSavedPlaces().data?.length;
  return (
    <>
      <FigureTiles
        figures={[
          {
            label: t('account.profile.upcomingTrips', {count: tripCount ?? 0}),
            value: tripCount,
          },
          {
            label: t('account.profile.placeCount', {count: placeCount ?? 0}),
            value: placeCount,
          },
        ]}
      />
      <ListSection title={t('account.profile.riding')}>
        <ListRow
          icon="bookmark-outline"
          title={t('account.profile.savedPlaces')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
        <ListRow
          icon="ban-outline"
          title={t('account.profile.blockedDrivers')}
          onPress={() => navigation.navigate('BlockedDrivers')}
        />
      </ListSection>
    </>
  );
}

export function StartDrivingSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('account.profile.startDriving')}>
      <ListRow
        icon="key-outline"
        tone="success"
        title={t('account.join.header')}
        onPress={() => navigation.navigate('JoinCompany')}
      />
      <ListRow
        icon="business-outline"
        tone="success"
        title={t('account.role.company.title')}
        onPress={() => navigation.navigate('RegisterCompany')}
      />
    </ListSection>
  );
}
