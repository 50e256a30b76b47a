import {CATEGORIES, type Category} from '@tallygoose/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../common/PickerField';

interface CategoryPickerProps {
  label: string;
  value: Category;
  onChange(category: Category): unknown;
  children: ReactNode;
}

export function CategoryPicker(props: CategoryPickerProps) {
  const {t} = useTranslation();
  const options = CATEGORIES.map(category => ({
    value: category,
    label: t(`categories.${category}`),
  }));
  return <PickerField {...props} options={options} />;
}
