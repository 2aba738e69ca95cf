import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe, useUpdateMe} from '../../../api/me';
import {LanguageSheet} from '../../../components/LanguageSheet';
import {Column} from '../../../components/Layout';
import {ChoiceRow, ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {ErrorNotice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useNotificationPermission} from '../../../hooks/useNotificationPermission';
import {LANGUAGE_NAMES} from '../../../i18n';
import {useTheme} from '../../../theme/ThemeContext';

const THEMES = [
  {value: 'system', icon: 'phone-portrait-outline'},
  {value: 'light', icon: 'sunny-outline'},
  {value: 'dark', icon: 'moon-outline'},
] as const;

function LanguageRow() {
  const {t} = useTranslation();
  const me = useMe();
  const updateMe = useUpdateMe();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
    updateMe.reset();
  }

  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('account.language.title')}
        subtitle={LANGUAGE_NAMES[me.language]}
        onPress={() => setIsOpen(true)}
      />
      <LanguageSheet
        isVisible={isOpen}
        onSelect={language =>
          updateMe.mutate({language}, {onSuccess: closeSheet})
        }
        onClose={closeSheet}>
        <ErrorNotice error={updateMe.error} />
      </LanguageSheet>
    </>
  );
}

function ThemeRow() {
  const {t} = useTranslation();
  const {preference, setPreference} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('account.theme.title')}
        subtitle={t(`account.theme.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('account.theme.title')}
        onClose={() => setIsOpen(false)}>
        <Column role="radiogroup">
          {THEMES.map(({value, icon}) => (
            <ChoiceRow
              key={value}
              icon={icon}
              title={t(`account.theme.${value}`)}
              isChecked={value === preference}
              onPress={() => {
                setPreference(value);
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

function NotificationsRow() {
  const {t} = useTranslation();
  const {notifications} = useServices();
  const {permission, requestPermission} = useNotificationPermission();
  return (
    <ListRow
      icon="notifications-outline"
      title={t('notifications.setting.title')}
      subtitle={permission && t(`notifications.setting.${permission}`)}
      onPress={
        permission === 'requestable'
          ? requestPermission
          : () => notifications.openSettings()
      }
    />
  );
}

export function SettingsSection() {
  const {t} = useTranslation();
  const {role, isDriver} = useMe();
  return (
    <ListSection title={t('account.profile.settings')}>
      <LanguageRow />
      <ThemeRow />
      {(role === 'rider' || isDriver) && <NotificationsRow />}
    </ListSection>
  );
}
