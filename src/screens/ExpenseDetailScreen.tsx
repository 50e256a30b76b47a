import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AttachmentEditor} from '../components/attachments/AttachmentEditor';
import {AttachmentStrip} from '../components/attachments/AttachmentStrip';
import {Screen} from '../components/common/Screen';
import {Section} from '../components/common/Section';
import {AmountCard} from '../components/expenseDetail/AmountCard';
import {DetailHeader} from '../components/expenseDetail/DetailHeader';
import {FieldsSection} from '../components/expenseDetail/FieldsSection';
import {ReimbursementSection} from '../components/expenseDetail/ReimbursementSection';
import {
  CommentableContent,
  type CommentableContentProps,
} from '../components/reactions/CommentableContent';
import type {ExpenseActions} from '../types/timeline';
import {canEditExpenses} from '../utils/canEditExpenses';

interface ExpenseDetailScreenProps extends Omit<
  CommentableContentProps,
  'children'
> {
  availableTags: string[];
  syncBadge: ReactNode;
  actions: ExpenseActions;
  onClose(): void;
}

export function ExpenseDetailScreen({
  entry,
  ledger,
  availableTags,
  syncBadge,
  actions,
  onClose,
  ...commentProps
}: ExpenseDetailScreenProps) {
  const {t} = useTranslation();
  const {status, attachments} = entry;
  const canEdit = canEditExpenses(ledger);
  const sections = (
    <>
      <AmountCard expense={entry} syncBadge={syncBadge} />
      {status && (
        <ReimbursementSection
          expense={entry}
          status={status}
          canEdit={canEdit}
          onChangeStatus={actions.changeStatus}
          onSetSettledAmount={actions.setSettledAmount}
        />
      )}
      {(canEdit || attachments.length > 0) && (
        <Section title={t('attachments.title')}>
          {canEdit ? (
            <AttachmentEditor expenseKey={entry} attachments={attachments} />
          ) : (
            <AttachmentStrip attachments={attachments} />
          )}
        </Section>
      )}
      <FieldsSection expense={entry} ledger={ledger} />
    </>
  );
  return (
    <Screen>
      <DetailHeader
        entry={entry}
        ledger={ledger}
        availableTags={availableTags}
        actions={actions}
        onClose={onClose}
      />
      <CommentableContent {...commentProps} entry={entry} ledger={ledger}>
        {sections}
      </CommentableContent>
    </Screen>
  );
}
