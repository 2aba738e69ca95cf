import {Button} from '@mantine/core';
import {Link} from 'react-router';
import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';
import {t} from '../i18n';

export function NotFoundPage() {
  return (
    <Page title={t('errors.pageNotFound')}>
      <EmptyState
        icon="compass-outline"
        title={t('errors.nothingHere')}
        description={t('errors.nothingHereHint')}>
        <Button component={Link} to="/">
          {t('errors.goToOverview')}
        </Button>
      </EmptyState>
    </Page>
  );
}

export function CrashPage() {
  return (
    <EmptyState
      icon="bug-outline"
      tone="error"
      title={t('errors.crash')}
      description={t('errors.crashHint')}>
      <Button onClick={() => window.location.reload()}>
        {t('errors.reload')}
      </Button>
    </EmptyState>
  );
}
