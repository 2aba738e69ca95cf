import {
  Box,
  Divider,
  Stack,
  Text,
  UnstyledButton,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {NavLink} from 'react-router';
import {Icon} from '../components/Icon';
import {Tag} from '../components/Tag';
import {useSession} from '../context/SessionContext';
import {useApiQuery} from '../hooks/useApiQuery';
import {t} from '../i18n';
import {Brand} from './Brand';
import {LanguageSelect} from './LanguageSelect';
import classes from './Sidebar.module.css';

const LINKS = [
  {to: '/', label: t('navigation.overview'), icon: 'grid'},
  {
    to: '/companies',
    label: t('navigation.companies'),
    icon: 'business',
    countKey: 'pendingCompanyCount',
  },
  {
    to: '/reports',
    label: t('navigation.reports'),
    icon: 'flag',
    countKey: 'openReportCount',
  },
  {
    to: '/deletions',
    label: t('navigation.deletions'),
    icon: 'trash',
    countKey: 'pendingDeletionCount',
  },
  {
    to: '/statements',
    label: t('navigation.statements'),
    icon: 'receipt',
    countKey: 'overdueStatementCount',
  },
  {to: '/audit-log', label: t('navigation.auditLog'), icon: 'time'},
] as const;

export function Sidebar({
  email,
  onNavigate,
}: {
  email: string;
  onNavigate: () => void;
}) {
  const {api, setOperator} = useSession();
  const workload = useApiQuery('/operator/workload').data;
  const {toggleColorScheme} = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const signOut = useMutation({
    mutationFn: () => api.post('/operator/auth/logout'),
    // The token leaves this browser even when the server cannot be reached.
    onSettled: () => setOperator(null),
  });

  return (
    <Stack gap={4} flex={1}>
      <Box visibleFrom="md" px={4} pt="md" pb="lg">
        <Brand />
      </Box>
      {LINKS.map(link => {
        const count =
          'countKey' in link ? workload?.[link.countKey] : undefined;
        return (
          <UnstyledButton
            key={link.to}
            renderRoot={props => (
              <NavLink {...props} to={link.to} onClick={onNavigate}>
                {({isActive}) => (
                  <>
                    <Icon
                      name={isActive ? link.icon : `${link.icon}-outline`}
                    />
                    <Box flex={1}>{link.label}</Box>
                    {count ? (
                      <Tag label={String(count)} tone="warning" />
                    ) : null}
                  </>
                )}
              </NavLink>
            )}
            className={classes.link}
          />
        );
      })}
      <Divider mt="auto" mb="sm" color="var(--color-border)" />
      <Text size="xs" c="dimmed" px={12} pb={4} truncate>
        {email}
      </Text>
      <LanguageSelect />
      <UnstyledButton className={classes.link} onClick={toggleColorScheme}>
        <Icon name={isDark ? 'sunny-outline' : 'moon-outline'} />
        {isDark ? t('navigation.lightTheme') : t('navigation.darkTheme')}
      </UnstyledButton>
      <UnstyledButton
        className={classes.link}
        disabled={signOut.isPending}
        onClick={() => signOut.mutate()}>
        <Icon name="log-out-outline" />
        {t('navigation.signOut')}
      </UnstyledButton>
    </Stack>
  );
}
