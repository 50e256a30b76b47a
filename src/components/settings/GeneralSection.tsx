import {type Category, type Locale, LOCALES} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chevron, ListRow} from '../common/ListRow';
import {OptionSheet} from '../common/OptionSheet';
import {ListSection} from '../common/Section';
import {CategoryPicker} from '../expense/CategoryPicker';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Locale, string> = {zh: '简体中文', en: 'English'};

interface GeneralSectionProps {
  /** Null follows the device. */
  locale: Locale | null;
  defaultCategory: Category;
  onChangeLocale(locale: Locale | null): void;
  onChangeDefaultCategory(category: Category): void;
}

export function GeneralSection({
  locale,
  defaultCategory,
  onChangeLocale,
  onChangeDefaultCategory,
}: GeneralSectionProps) {
  const {t} = useTranslation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const getLanguageLabel = (value: Locale | null) =>
    value ? LANGUAGE_NAMES[value] : t('settings.deviceLanguage');
  return (
    <>
      <ListSection title={t('settings.general')}>
        <ListRow
          icon="globe"
          title={t('settings.language')}
          value={getLanguageLabel(locale)}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <CategoryPicker
          label={t('settings.defaultCategory')}
          value={defaultCategory}
          onChange={onChangeDefaultCategory}>
          <ListRow
            icon="grid"
            title={t('settings.defaultCategory')}
            value={t(`categories.${defaultCategory}`)}
            trailing={<Chevron />}
          />
        </CategoryPicker>
      </ListSection>
      {isChoosingLanguage && (
        <OptionSheet
          title={t('settings.language')}
          options={[null, ...LOCALES].map(value => ({
            value,
            label: getLanguageLabel(value),
          }))}
          value={locale}
          onSelect={onChangeLocale}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}
