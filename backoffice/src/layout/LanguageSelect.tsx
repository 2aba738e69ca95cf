import {NativeSelect} from '@mantine/core';
import {Icon} from '../components/Icon';
import {language, switchLanguage, t} from '../i18n';
import {getColor} from '../theme';

const LANGUAGES = [
  {value: 'fi', label: 'Suomi'},
  {value: 'sv', label: 'Svenska'},
  {value: 'en', label: 'English'},
];

export function LanguageSelect() {
  return (
    <NativeSelect
      aria-label={t('common.language')}
      variant="unstyled"
      leftSection={<Icon name="language-outline" />}
      leftSectionWidth={44}
      styles={{
        input: {height: 44, fontWeight: 700, color: getColor('secondary')},
      }}
      data={LANGUAGES}
      value={language}
      onChange={event => switchLanguage(event.target.value)}
    />
  );
}
