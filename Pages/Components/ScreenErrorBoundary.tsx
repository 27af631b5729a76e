// Replaces a screen that throws with a message, a retry and a way back.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useLocale } from '../../Language/LocaleProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SheetScreen } from './SheetScreen';

function CrashMessage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <SheetScreen title={t('common.appName')} hasBackButton={navigation.canGoBack()}>
      <EmptyState
        testID="screen-error"
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      >
        <Button
          kind="plain"
          label={t('common.goHome')}
          onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })}
        />
      </EmptyState>
    </SheetScreen>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}
