import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {layout} from '../../styles/layout';
import type {AttachmentSummary} from '../../types/attachment';
import {Touchable} from '../common/Touchable';
import {AttachmentThumbnail} from './AttachmentThumbnail';
import {AttachmentViewer} from './AttachmentViewer';

interface AttachmentStripProps {
  attachments: readonly AttachmentSummary[];
  size?: number;
  /** Lets the viewer remove an attachment and change its kind. */
  isEditable?: boolean;
}

/** A row of thumbnails, each of which opens the viewer. */
export function AttachmentStrip({
  attachments,
  size,
  isEditable = false,
}: AttachmentStripProps) {
  const {t} = useTranslation();
  const [openedAttachment, setOpenedAttachment] = useState<AttachmentSummary>();

  // The viewer closes with the last attachment, and when a list recycles this view for another expense.
  if (
    openedAttachment &&
    openedAttachment.expenseId !== attachments[0]?.expenseId
  ) {
    setOpenedAttachment(undefined);
  }
  if (attachments.length === 0) {
    return null;
  }
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={layout.row}>
        {attachments.map((attachment, index) => (
          <Touchable
            key={attachment.id}
            aria-label={t('attachments.thumbnail', {
              kind: t(`attachments.kinds.${attachment.kind}`),
              number: index + 1,
              total: attachments.length,
            })}
            onPress={() => setOpenedAttachment(attachment)}>
            <AttachmentThumbnail attachment={attachment} size={size} />
          </Touchable>
        ))}
      </ScrollView>
      {openedAttachment && (
        <AttachmentViewer
          attachments={attachments}
          initialAttachmentId={openedAttachment.id}
          isEditable={isEditable}
          onClose={() => setOpenedAttachment(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0},
});
