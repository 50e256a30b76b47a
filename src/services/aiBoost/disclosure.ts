import type {RecordKey} from '@tallygoose/core';
import {listDraftAttachments} from '../../database/attachmentRepository';
import {draftTable, messageTable} from '../../database/chatTables';
import type {AiDisclosure} from '../../types/aiBoost';
import {getPageImagePaths} from '../attachmentPaths';
import {getAttachmentLocation} from '../attachments/attachmentFiles';
import {isCaptionOfDraft} from '../fileMessages';
import type {ServiceContext} from '../serviceContext';
import {assertExists} from '../validation';

/** Collects what AI Boost would send for a draft. Nothing leaves the device. */
export async function prepareAiDisclosure(
  context: ServiceContext,
  draftKey: RecordKey,
): Promise<AiDisclosure> {
  const {database, platform} = context;
  const draft = await draftTable.findRow(database, draftKey);
  assertExists(draft);
  const {ledgerId, sourceMessageId, createdAt, utcOffsetMinutes} = draft;
  const message = sourceMessageId
    ? await messageTable.findRow(database, {ledgerId, id: sourceMessageId})
    : undefined;
  const [attachment] = await listDraftAttachments(database, draftKey);
  const [path] = attachment
    ? getPageImagePaths(getAttachmentLocation(context, attachment), attachment)
    : [];
  const isMessageRelevant =
    message && (!attachment || isCaptionOfDraft(context, message, draft));
  return {
    draftKey,
    content: {
      text: (isMessageRelevant && message.text) || undefined,
      recognizedText: attachment?.ocrText || undefined,
      sentAt: createdAt,
      utcOffsetMinutes,
    },
    image: path
      ? {path, uri: await platform.fileStorage.getFileUri(path)}
      : null,
  };
}
