import {useTranslation} from 'react-i18next';
import {ErrorScreen} from '../components/common/ErrorScreen';
import type {LocalizedMessage} from '../utils/userError';

interface StartFailureScreenProps {
  failureKey: LocalizedMessage['key'];
  onRetry(): unknown;
}

/** Says why the ledgers could not be opened. */
export function StartFailureScreen({
  failureKey,
  onRetry,
}: StartFailureScreenProps) {
  const {t} = useTranslation();
  const props = {message: t(failureKey), onAction: onRetry};
  switch (failureKey) {
    case 'errors.databaseInUse':
      return (
        <ErrorScreen
          {...props}
          icon="copy"
          tone="accent"
          title={t('errors.databaseInUseTitle')}
        />
      );
    case 'errors.newerFormat':
      // A retry cannot succeed in this version of the app.
      return (
        <ErrorScreen
          message={props.message}
          icon="download"
          tone="accent"
          title={t('errors.newerFormatTitle')}
        />
      );
    default:
      return <ErrorScreen {...props} title={t('errors.startFailedTitle')} />;
  }
}
