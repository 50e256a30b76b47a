import {LIMITS, type RecordKey} from '@tallygoose/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../styles/layout';
import type {AttachmentSummary} from '../../types/attachment';
import {AddAttachmentButton} from './AddAttachmentButton';
import {AttachmentStrip} from './AttachmentStrip';

interface AttachmentEditorProps {
  /** Of an expense or a draft. */
  expenseKey: RecordKey;
  attachments: readonly AttachmentSummary[];
}

/** The receipts of a draft or an expense. Each edit is stored at once. */
export function AttachmentEditor({
  expenseKey,
  attachments,
}: AttachmentEditorProps) {
  const {t} = useTranslation();
  const remainingCount = LIMITS.attachmentsPerExpense - attachments.length;
  return (
    <View role="group" aria-label={t('attachments.title')} style={layout.stack}>
      <AttachmentStrip isEditable attachments={attachments} />
      {remainingCount > 0 && (
        <AddAttachmentButton
          expenseKey={expenseKey}
          maxCount={remainingCount}
        />
      )}
    </View>
  );
}
