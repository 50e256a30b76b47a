import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../components/common/Columns';
import {Screen, ScreenContent} from '../components/common/Screen';
import {ScreenHeader} from '../components/common/ScreenHeader';

/** Each child is a column of sections. */
export function SettingsScreen({
  onBack,
  children,
}: PropsWithChildren<{onBack(): void}>) {
  const {t} = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={onBack} hasBanner />
      <ScreenContent>
        <Columns>{children}</Columns>
      </ScreenContent>
    </Screen>
  );
}
