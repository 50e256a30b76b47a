import {addPeriods, type DateRange, getPeriodRange} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePlatform} from '../../contexts/PlatformContext';
import {useDateFormat, useToday} from '../../contexts/TodayContext';
import {useLocale} from '../../i18n/useLocale';
import {layout} from '../../styles/layout';
import {BottomSheet} from '../common/BottomSheet';
import {Button} from '../common/Button';
import {Chip} from '../common/Chip';
import {FormRow} from '../expenseForm/FormRow';

interface DateRangeProps {
  /** Undefined selects all dates. */
  value: DateRange | undefined;
  onChange(value: DateRange | undefined): void;
}

const BOUNDS = ['startDate', 'endDate'] as const;

const orderBounds = ({startDate, endDate}: DateRange): DateRange =>
  startDate <= endDate
    ? {startDate, endDate}
    : {startDate: endDate, endDate: startDate};

function DateRangeSheet({
  value,
  onChange,
  onClose,
}: DateRangeProps & {onClose(): void}) {
  const {t} = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const {DateTimeInput} = usePlatform();
  const thisMonth = getPeriodRange(today, 'month');
  const [range, setRange] = useState(value ?? {...thisMonth, endDate: today});
  const presets = [
    ['allDates', undefined],
    ['thisMonth', thisMonth],
    ['lastMonth', getPeriodRange(addPeriods(today, 'month', -1), 'month')],
  ] as const;

  function selectRange(selectedRange: DateRange | undefined) {
    onClose();
    onChange(selectedRange);
  }

  return (
    <BottomSheet
      title={t('reimbursement.filters.dates')}
      footer={
        <Button
          label={t('reimbursement.filters.applyDates')}
          onPress={() => selectRange(orderBounds(range))}
        />
      }
      onRequestClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t('reimbursement.filters.dates')}
        style={layout.wrap}>
        {presets.map(([name, preset]) => (
          <Chip
            key={name}
            role="radio"
            label={t(`reimbursement.filters.${name}`)}
            isSelected={BOUNDS.every(
              bound => preset?.[bound] === value?.[bound],
            )}
            onPress={() => selectRange(preset)}
          />
        ))}
      </View>
      <View>
        {BOUNDS.map(bound => (
          <FormRow key={bound} label={t(`reimbursement.filters.${bound}`)}>
            <DateTimeInput
              mode="date"
              label={t(`reimbursement.filters.${bound}`)}
              locale={locale}
              value={range[bound]}
              onChange={date => setRange({...range, [bound]: date})}
            />
          </FormRow>
        ))}
      </View>
    </BottomSheet>
  );
}

export function DateRangeChip({value, onChange}: DateRangeProps) {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="calendar"
        label={
          value ? formatDateRange(value) : t('reimbursement.filters.allDates')
        }
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
