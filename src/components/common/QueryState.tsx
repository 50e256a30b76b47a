import type {SerializedError} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {translateMessage} from '../../i18n/labels';
import {layout} from '../../styles/layout';
import {useTheme} from '../../styles/useTheme';
import {
  getQueryErrorMessage,
  type LocalizedMessage,
} from '../../utils/userError';
import {Button} from './Button';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {Notice} from './Notice';

export interface ErrorStateProps extends Partial<
  Pick<EmptyStateProps, 'icon' | 'tone' | 'title'>
> {
  message: string;
  actionLabel?: string;
  onAction?(): unknown;
}

export function ErrorState({actionLabel, onAction, ...props}: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      tone="danger"
      title={t('errors.title')}
      {...props}>
      {onAction && (
        <Button
          label={actionLabel ?? t('common.retry')}
          onPress={onAction}
          style={layout.soleButton}
        />
      )}
    </EmptyState>
  );
}

/** The part of a query's result that a screen needs while it has no data. */
export interface QueryStatus {
  isError: boolean;
  error?: LocalizedMessage | SerializedError;
  refetch(): unknown;
}

/** Shows that a query is loading, or that it has failed. */
export function QueryState({query}: {query: QueryStatus}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return query.isError ? (
    <ErrorState message={t('errors.loadFailed')} onAction={query.refetch} />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={layout.grow}
    />
  );
}

/** Shows why a query failed, beside content that does not depend on it. */
export function QueryErrorNotice({
  query: {error, refetch},
  canRetry = true,
}: {
  query: QueryStatus;
  canRetry?: boolean;
}) {
  const {t} = useTranslation();
  const failure = getQueryErrorMessage(error);
  return (
    <Notice
      message={failure ? translateMessage(t, failure) : t('errors.loadFailed')}
      action={
        canRetry ? {label: t('common.retry'), onPress: refetch} : undefined
      }
    />
  );
}
