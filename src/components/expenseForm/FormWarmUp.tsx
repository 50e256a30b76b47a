import type {PropsWithChildren} from 'react';
import type {Draft} from '../../types/draft';
import {WarmUp} from '../common/WarmUp';
import {AmountField} from './AmountField';
import {DetailFields} from './DetailFields';
import {useExpenseForm} from './useExpenseForm';

/** Warms up the sheet in `children`, and its fields, which a closed sheet does not render. */
export function FormWarmUp({
  draft,
  children,
}: PropsWithChildren<{draft: Draft}>) {
  const form = useExpenseForm(draft);
  return (
    <WarmUp>
      {children}
      <AmountField form={form} conversion={null} flagLabel="" />
      <DetailFields form={form} availableTags={[]} isTimeFlagged={false} />
    </WarmUp>
  );
}
