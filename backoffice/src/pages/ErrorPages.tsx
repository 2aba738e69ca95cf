import {Button} from '@mantine/core';
import {Link} from 'react-router';
import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing at this address"
        description="Check the link, or start from the overview.">
        <Button component={Link} to="/">
          Go to the overview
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
      title="Something went wrong"
      description="Reload the page to continue.">
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </EmptyState>
  );
}
