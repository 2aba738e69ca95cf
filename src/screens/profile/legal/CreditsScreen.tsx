import {useTranslation} from 'react-i18next';
import {useDataCredits} from '../../../api/credits';
import {Header} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';

const APP_CREDITS = [
  {
    icon: 'map-outline',
    title: 'Mapbox',
    subtitle: '© Mapbox, © OpenStreetMap contributors',
  },
  {
    icon: 'text-outline',
    title: 'Plus Jakarta Sans',
    subtitle: 'SIL Open Font License 1.1',
  },
  {icon: 'shapes-outline', title: 'Ionicons', subtitle: 'MIT License'},
  {
    icon: 'language-outline',
    title: 'hyph-utf8',
    subtitle:
      '© Kauko Saarinen, © Jan Michael Rynning (LPPL 1.2), © Gerard D.C. Kuiken',
  },
] as const;

export function CreditsScreen() {
  const {t} = useTranslation();
  const credits = useDataCredits();
  return (
    <Screen header={<Header title={t('legal.credits.title')} />}>
      <Text color="secondary">{t('legal.credits.body')}</Text>
      <QueryView query={credits} skeleton={<Skeleton shape="row" />}>
        {items => (
          <ListSection title={t('legal.credits.places')}>
            {items.map(({source, license}) => (
              <ListRow
                key={source}
                icon="location-outline"
                title={source}
                subtitle={license}
              />
            ))}
          </ListSection>
        )}
      </QueryView>
      <ListSection title={t('legal.credits.app')}>
        {APP_CREDITS.map(credit => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListSection>
    </Screen>
  );
}
