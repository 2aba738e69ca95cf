import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {version as appVersion} from '../../../../package.json';
import {useMe} from '../../../api/me';
import {Avatar} from '../../../components/Avatar';
import {Chip} from '../../../components/Chip';
import {TabHeader} from '../../../components/Header';
import {Column, Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {Screen} from '../../../components/Screen';
import {SignOutButton} from '../../../components/SignOutButton';
import {Text} from '../../../components/Text';
import {DataSection} from '../personalData/DataSection';
import {AdminFigures} from './AdminFigures';
import {DriverSections} from './DriverSections';
import {RiderSections, StartDrivingSection} from './RiderSections';
import {SettingsSection} from './SettingsSection';

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const isRider = me.role === 'rider';

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Profile')}
          trailing={
            <Chip
              icon="create-outline"
              label={t('account.profile.editShort')}
              accessibilityLabel={t('account.profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          }
        />
      }>
      <Row gap="lg">
        <Avatar name={me.name} size={80} />
        <Column fill>
          <Text variant="title" maxFontSizeMultiplier={1.4}>
            {me.name}
          </Text>
          <Text color="secondary" maxFontSizeMultiplier={1.4}>
            {me.email}
          </Text>
          <Text color="secondary" maxFontSizeMultiplier={1.4}>
            {me.phone}
          </Text>
        </Column>
      </Row>
      {isRider && <RiderSections />}
      {me.isDriver && <DriverSections />}
      {!isRider && !me.isDriver && <AdminFigures />}
      <SettingsSection />
      {isRider && <StartDrivingSection />}
      <DataSection title={t('account.data.title')} />
      <ListSection title={t('account.profile.about')}>
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms.title')}
          onPress={() => navigation.navigate('Legal', {document: 'terms'})}
        />
        <ListRow
          icon="map-outline"
          title={t('legal.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListSection>
      <SignOutButton variant="secondary" icon="log-out-outline" />
      <Text variant="caption" color="secondary" align="center">
        {`Kyytitori ${appVersion}`}
      </Text>
    </Screen>
  );
}
