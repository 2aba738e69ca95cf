import {useTranslation} from 'react-i18next';
import {Header} from '../../../components/Header';
import {Column} from '../../../components/Layout';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/types';

export function LegalScreen({route}: ScreenProps<'Legal'>) {
  const {t} = useTranslation();
  const name = route.params.document;
  const sections: Record<string, {title: string; body: string}> = t(
    `legal.${name}.sections`,
    {returnObjects: true},
  );

  return (
    <Screen header={<Header title={t(`legal.${name}.title`)} />}>
      {Object.values(sections).map(({title, body}) => (
        <Column key={title} gap="xs">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="secondary" selectable>
            {body}
          </Text>
        </Column>
      ))}
    </Screen>
  );
}
