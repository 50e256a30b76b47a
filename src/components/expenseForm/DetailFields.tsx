import {LIMITS} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../styles/layout';
import {AppText} from '../common/AppText';
import {Chevron} from '../common/ListRow';
import {SwitchRow} from '../common/SwitchRow';
import {CategoryIcon} from '../expense/CategoryIcon';
import {CategoryPicker} from '../expense/CategoryPicker';
import {TagSelector} from '../expense/TagSelector';
import {DateTimeField} from './DateTimeField';
import {FormRow, FormSection, FormTextRow} from './FormRow';
import type {ExpenseForm} from './useExpenseForm';

interface DetailFieldsProps {
  form: ExpenseForm;
  availableTags: readonly string[];
  isTimeFlagged: boolean;
}

/** The fields that never prevent saving. */
export function DetailFields({
  form,
  availableTags,
  isTimeFlagged,
}: DetailFieldsProps) {
  const {t} = useTranslation();
  const {fields, changeFields} = form;
  return (
    <View>
      <FormTextRow
        label={t('expense.fields.merchant')}
        placeholder={t('expenseForm.merchantPlaceholder')}
        maxLength={LIMITS.merchantLength}
        value={fields.merchant}
        onChangeText={merchant => changeFields({merchant})}
      />
      <FormRow
        label={t('expense.fields.time')}
        flagLabel={
          isTimeFlagged ? t('expenseForm.flags.occurredAt') : undefined
        }>
        <DateTimeField form={form} />
      </FormRow>
      <CategoryPicker
        label={t('expense.fields.category')}
        value={fields.category}
        onChange={category => changeFields({category})}>
        <FormRow label={t('expense.fields.category')}>
          <View style={layout.row}>
            <CategoryIcon category={fields.category} size={28} />
            <AppText>{t(`categories.${fields.category}`)}</AppText>
            <Chevron />
          </View>
        </FormRow>
      </CategoryPicker>
      <FormTextRow
        multiline
        label={t('expense.fields.note')}
        placeholder={t('common.optional')}
        maxLength={LIMITS.noteLength}
        value={fields.note}
        onChangeText={note => changeFields({note})}
      />
      <FormRow label={t('expense.fields.tags')}>
        <View style={styles.tags}>
          <TagSelector
            availableTags={availableTags}
            selectedTags={fields.tags}
            onChange={tags => changeFields({tags})}
          />
        </View>
      </FormRow>
      <FormSection>
        <SwitchRow
          title={t('expense.refund')}
          subtitle={t('expenseForm.refundHint')}
          isOn={form.isRefund}
          onChange={form.setIsRefund}
        />
      </FormSection>
    </View>
  );
}

const styles = StyleSheet.create({
  // With less than this width beside their label, the tags move below it.
  tags: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
});
