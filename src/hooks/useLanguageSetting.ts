import {useLayoutEffect} from 'react';
import {usePlatform} from '../contexts/PlatformContext';
import {i18n} from '../i18n';
import {resolveLocale} from '../i18n/resolveLocale';
import {useAppSelector} from '../store/hooks';

/** Keeps the translations in the language of Settings. */
export function useLanguageSetting(): void {
  const {languageTag} = usePlatform();
  const locale = useAppSelector(state =>
    resolveLocale(state.settings.locale, languageTag),
  );
  useLayoutEffect(() => {
    i18n.changeLanguage(locale);
  }, [locale]);
}
