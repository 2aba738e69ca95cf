import {useEffect, type PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {QUERY_CACHE_KEY} from '../context/QueryProvider';
import {useServices} from '../context/ServicesContext';
import {createStyleHook} from '../theme/ThemeContext';
import {spacing} from '../theme/tokens';
import {EmptyState} from './EmptyState';

function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {system, storage} = useServices();
  useEffect(() => system.hideSplashScreen(), [system]);

  function restartApp(): void {
    // A stored record may have caused the error, and would cause it again.
    void storage.removeItem(QUERY_CACHE_KEY).finally(resetErrorBoundary);
  }

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="construct-outline"
        tone="error"
        title={t('account.crash.title')}
        body={t('account.crash.body')}
        action={{label: t('account.crash.restart'), onPress: restartApp}}
      />
    </ScrollView>
  );
}

export function CrashBoundary({children}: PropsWithChildren) {
  const {crashReports} = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={error =>
        crashReports.recordError(
          error instanceof Error ? error : new Error(String(error)),
        )
      }>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: {backgroundColor: colors.background},
  content: {flexGrow: 1, padding: spacing.xl},
}));
