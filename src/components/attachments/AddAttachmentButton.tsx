import {LIMITS, type RecordKey} from '@tallygoose/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAttachmentServices} from '../../contexts/AttachmentContext';
import {layout} from '../../styles/layout';
import {Button} from '../common/Button';
import {ImportProgress} from './ImportProgress';
import {PermissionNotice} from './PermissionNotice';
import {SourceButtons} from './SourceButtons';
import {useFilePicker} from './useFilePicker';

interface AddAttachmentButtonProps {
  /** Of an expense or a draft. */
  expenseKey: RecordKey;
  maxCount?: number;
}

/** Expands into buttons for the camera, the photo library and the PDF picker. */
export function AddAttachmentButton({
  expenseKey,
  maxCount = LIMITS.attachmentsPerExpense,
}: AddAttachmentButtonProps) {
  const {t} = useTranslation();
  const {addAttachments} = useAttachmentServices();
  // An id rather than a flag, because a list recycles this view for other expenses.
  const [expandedExpenseId, setExpandedExpenseId] = useState<string>();
  const picker = useFilePicker(maxCount, files => {
    setExpandedExpenseId(undefined);
    addAttachments(expenseKey, files);
  });
  return (
    <View style={layout.stack}>
      <ImportProgress targetId={expenseKey.id} />
      {expandedExpenseId === expenseKey.id ? (
        <>
          <SourceButtons {...picker} />
          <PermissionNotice permissions={['camera', 'photos']} />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="camera"
          label={t('attachments.add')}
          onPress={() => setExpandedExpenseId(expenseKey.id)}
        />
      )}
    </View>
  );
}
