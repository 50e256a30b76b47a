import {exceedsLength} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';

export function FieldError({
  message,
  align,
}: {
  message: string;
  align?: 'center';
}) {
  return (
    <AppText role="alert" variant="detail" color="danger" align={align}>
      {message}
    </AppText>
  );
}

/** Renders nothing while `text` is within the limit. */
export function LengthError({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}) {
  const {t} = useTranslation();
  return (
    exceedsLength(text, maxLength) && (
      <FieldError message={t('errors.textTooLong', {limit: maxLength})} />
    )
  );
}
