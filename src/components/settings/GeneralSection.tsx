import {type Category, type Locale} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {LANGUAGE_OPTIONS} from '../../i18n/labels';
import {Chevron, ListRow} from '../common/ListRow';
import {OptionRow} from '../common/OptionRow';
import {ListSection} from '../common/Section';
import {CategoryPicker} from '../expense/CategoryPicker';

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
  return (
    <ListSection title={t('settings.general')}>
      <OptionRow
        icon="globe"
        title={t('settings.language')}
        options={[
          {value: null, label: t('settings.deviceLanguage')},
          ...LANGUAGE_OPTIONS,
        ]}
        value={locale}
        onSelect={onChangeLocale}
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
  );
}
