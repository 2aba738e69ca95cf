import {AppShell, Burger, Container, Group} from '@mantine/core';
import {useDisclosure, useMediaQuery, useNetwork} from '@mantine/hooks';
import {Outlet, ScrollRestoration} from 'react-router';
import {Notice} from '../components/Notice';
import {useSession} from '../context/SessionContext';
import {t} from '../i18n';
import {SignInPage} from '../pages/signIn/SignInPage';
import {getColor} from '../theme';
import {Brand} from './Brand';
import {Sidebar} from './Sidebar';

/** Without a session the sign-in form replaces the page, whose address stays for afterwards. */
export function Shell() {
  const {operator} = useSession();
  const {online} = useNetwork();
  const [isMenuOpen, menu] = useDisclosure();
  const isWide = useMediaQuery('(min-width: 62em)', undefined, {
    getInitialValueInEffect: false,
  });

  if (!operator) {
    return <SignInPage />;
  }
  return (
    <AppShell
      header={{height: {base: 64, md: 0}}}
      navbar={{width: 260, breakpoint: 'md', collapsed: {mobile: !isMenuOpen}}}
      style={{'--app-shell-border-color': getColor('border')}}>
      <AppShell.Header hiddenFrom="md">
        <Group h="100%" px="md" justify="space-between">
          <Brand />
          <Burger
            opened={isMenuOpen}
            onClick={menu.toggle}
            size="sm"
            p={12}
            w={44}
            h={44}
            aria-label={t('navigation.menu')}
            aria-expanded={isMenuOpen}
          />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar
        aria-label={t('navigation.main')}
        p="md"
        inert={!isWide && !isMenuOpen}
        style={{overflowY: 'auto'}}>
        <Sidebar email={operator.email} onNavigate={menu.close} />
      </AppShell.Navbar>
      <AppShell.Main>
        <Container
          size={1280}
          px={{base: 'md', md: 'xl'}}
          py={{base: 'lg', md: 'xl'}}
          display="grid"
          style={{gap: 16, gridTemplateColumns: 'minmax(0, 1fr)'}}>
          {!online && <Notice tone="error">{t('common.offline')}</Notice>}
          <Outlet />
        </Container>
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
