import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {version as appVersion} from '../../../../package.json';
import {useMe} from '../../../api/me';
import {Avatar} from '../../../components/Avatar';
import {Chip} from '../../../components/Chip';
import {TabHeader} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {Screen} from '../../../components/Screen';
import {SignOutButton} from '../../../components/SignOutButton';
import {Text} from '../../../components/Text';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {DataSection} from '../personalData/DataSection';
import {AdminFigures} from './AdminFigures';
import {DriverSections} from './DriverSections';
import {RiderSections, StartDrivingSection} from './RiderSections';
import {SettingsSection} from './SettingsSection';

function EditButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const label = t('account.profile.edit');
  const openForm = () => navigation.navigate('EditProfile');
  return useIsNarrowScreen() ? (
    <IconButton icon="create-outline" label={label} onPress={openForm} />
  ) : (
    <Chip
      icon="create-outline"
      label={t('account.profile.editShort')}
      accessibilityLabel={label}
      onPress={openForm}
    />
  );
}

export function ProfileScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const isNarrowScreen = useIsNarrowScreen();
  const isRider = me.role === 'rider';

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Profile')} trailing={<EditButton />} />
      }>
      <Row gap="lg">
        {!isNarrowScreen && <Avatar name={me.name} size={80} />}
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
