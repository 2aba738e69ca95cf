import {Center, Flex, Group, Stack, Text} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import {useState} from 'react';
import {Icon} from '../../components/Icon';
import {t} from '../../i18n';
import {Brand} from '../../layout/Brand';
import {LanguageSelect} from '../../layout/LanguageSelect';
import {CodeForm} from './CodeForm';
import {EmailForm} from './EmailForm';

const TASKS = [
  {icon: 'business-outline', label: t('signIn.companiesTask')},
  {icon: 'flag-outline', label: t('signIn.reportsTask')},
  {icon: 'receipt-outline', label: t('signIn.statementsTask')},
] as const;

export function SignInPage() {
  useDocumentTitle(t('common.documentTitle', {title: t('signIn.title')}));
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <Flex mih="100dvh">
      <Center component="main" flex={1} p="md">
        <Stack w="100%" maw={380} gap={40}>
          <Group justify="space-between" gap="xs">
            <Brand />
            <LanguageSelect />
          </Group>
          {isCodeSent ? (
            <CodeForm email={email} onBack={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm
              email={email}
              onChange={setEmail}
              onSent={() => setIsCodeSent(true)}
            />
          )}
        </Stack>
      </Center>
      <Center
        component="aside"
        className="gradient"
        visibleFrom="md"
        flex={1}
        m="md"
        p={48}
        bdrs="xl">
        <Stack maw={420}>
          <Text fz={40} fw={800} lh={1.15} lts="-0.02em" mb="md">
            {t('signIn.slogan')}
          </Text>
          {TASKS.map(({icon, label}) => (
            <Group key={label} gap="sm">
              <Icon name={icon} />
              <Text size="md">{label}</Text>
            </Group>
          ))}
        </Stack>
      </Center>
    </Flex>
  );
}
