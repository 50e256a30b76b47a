import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';

/** `children` are the sections. */
export function SettingsScreen({
  onBack,
  children,
}: PropsWithChildren<{onBack(): void}>) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={onBack} />
      <ScreenContent>{children}</ScreenContent>
    </Screen>
  );
}
