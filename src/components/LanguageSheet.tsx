import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../context/LanguageContext';
import {LANGUAGE_NAMES, type Language} from '../i18n';
import {Column} from './Layout';
import {ChoiceRow} from './ListRow';
import {Sheet} from './Sheet';

const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

interface LanguageSheetProps extends PropsWithChildren {
  isVisible: boolean;
  onSelect: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet({
  onSelect,
  children,
  ...props
}: LanguageSheetProps) {
  const {t} = useTranslation();
  const {language: current} = useLanguage();
  return (
    <Sheet title={t('account.language.title')} {...props}>
      <Column role="radiogroup">
        {LANGUAGES.map(language => (
          <ChoiceRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isChecked={language === current}
            onPress={() => onSelect(language)}
          />
        ))}
      </Column>
      {children}
    </Sheet>
  );
}
