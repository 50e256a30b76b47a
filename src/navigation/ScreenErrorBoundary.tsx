import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ErrorScreen} from '../components/common/ErrorScreen';

function ScreenErrorFallback({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ErrorScreen
      message={t('errors.screenFailed')}
      actionLabel={t('errors.backToLedgers')}
      onAction={() => {
        navigation.navigate('LedgerList', undefined, {pop: true});
        resetErrorBoundary();
      }}
    />
  );
}

/** Confines a rendering error to its screen. */
export function ScreenErrorBoundary({children}: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={ScreenErrorFallback}>
      {children}
    </ErrorBoundary>
  );
}
