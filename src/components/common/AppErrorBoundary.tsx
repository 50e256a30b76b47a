import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ErrorScreen} from './ErrorScreen';

function AppErrorFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <ErrorScreen
      message={t('errors.screenFailed')}
      onAction={resetErrorBoundary}
    />
  );
}

/** Catches a rendering error outside the screens, and offers to mount the app again. */
export function AppErrorBoundary(props: PropsWithChildren<{onError?(): void}>) {
  return <ErrorBoundary FallbackComponent={AppErrorFallback} {...props} />;
}
