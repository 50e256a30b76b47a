import {useTranslation} from 'react-i18next';
import {ErrorState, type ErrorStateProps} from './QueryState';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

/** Replaces a whole screen. It has a header, because the status bar's text is white. */
export function ErrorScreen(props: ErrorStateProps) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('common.appName')} />
      <ErrorState {...props} />
    </Screen>
  );
}
