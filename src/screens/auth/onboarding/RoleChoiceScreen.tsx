import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useBecomeRider, useMe} from '../../../api/me';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {IconBadge} from '../../../components/IconBadge';
import {Column, Row} from '../../../components/Layout';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {
  useIsNarrowScreen,
  useIsShortScreen,
} from '../../../hooks/useScreenSize';
import {getFirstName} from '../../../lib/text';
import type {ScreenProps} from '../../../navigation/types';
import type {Tone} from '../../../theme/tokens';
import {BrandHeader} from '../components/BrandHeader';
import {WelcomeIllustration} from '../components/WelcomeIllustration';
import {StepIntro} from './StepIntro';

const ROLE_LOOKS = {
  rider: {icon: 'person-outline', tone: 'accent'},
  driver: {icon: 'car-sport-outline', tone: 'success'},
  company: {icon: 'business-outline', tone: 'warning'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

interface RoleCardProps {
  choice: keyof typeof ROLE_LOOKS;
  isLoading?: boolean;
  onPress: () => void;
}

function RoleCard({choice, isLoading, onPress}: RoleCardProps) {
  const {t} = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const {icon, tone} = ROLE_LOOKS[choice];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {!isNarrowScreen && <IconBadge name={icon} tone={tone} size={56} />}
        <Column fill gap="xs">
          <Text variant="heading">{t(`account.role.${choice}.title`)}</Text>
          <Text color="secondary">{t(`account.role.${choice}.body`)}</Text>
        </Column>
        {isLoading ? (
          <ActivityIndicator />
        ) : (
          <Icon name="chevron-forward" color="secondary" />
        )}
      </Row>
    </Card>
  );
}

export function RoleChoiceScreen({navigation}: ScreenProps<'RoleChoice'>) {
  const {t} = useTranslation();
  const me = useMe();
  const isShortScreen = useIsShortScreen();
  const becomeRider = useBecomeRider();

  return (
    <Screen header={<BrandHeader />}>
      {!isShortScreen && <WelcomeIllustration isCropped />}
      <StepIntro
        title={t('account.role.title', {name: getFirstName(me.name)})}
        body={t('account.role.body')}
      />
      <Column fill gap="md">
        <RoleCard
          choice="rider"
          isLoading={becomeRider.isPending}
          onPress={() => becomeRider.mutate()}
        />
        <ErrorNotice error={becomeRider.error} onRetry={becomeRider.mutate} />
        <RoleCard
          choice="driver"
          onPress={() => navigation.navigate('JoinCompany')}
        />
        <RoleCard
          choice="company"
          onPress={() => navigation.navigate('RegisterCompany')}
        />
      </Column>
      <Button
        variant="link"
        icon="shield-checkmark-outline"
        label={t('account.data.title')}
        onPress={() => navigation.navigate('PersonalData')}
      />
    </Screen>
  );
}
