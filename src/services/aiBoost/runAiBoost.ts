import {fromByteArray} from 'base64-js';
import {draftTable} from '../../database/chatTables';
import type {AiBoostResult, AiDisclosure} from '../../types/aiBoost';
import {UserError} from '../../utils/userError';
import {signIn} from '../account/accounts';
import {callApi} from '../api/callApi';
import type {MessagesByCode} from '../api/errors';
import {isTextTruncated} from '../attachments/storedText';
import {mergeExtractedDraft} from '../draftSuggestions';
import {callStore} from '../purchases';
import type {ServiceContext} from '../serviceContext';
import {completeAnswer, findMatchingAnswer} from './answer';

const FAILURE_MESSAGES: MessagesByCode = {
  ai_failed: {key: 'aiBoost.errors.failed'},
  ai_limit: {key: 'aiBoost.errors.dailyLimit'},
  not_configured: {key: 'aiBoost.errors.notOffered'},
  pro_required: {key: 'aiBoost.errors.proRequired'},
  invalid_receipt: {key: 'aiBoost.errors.invalidPurchase'},
  receipt_in_use: {key: 'aiBoost.errors.purchaseInUse'},
  purchase_refunded: {key: 'aiBoost.errors.purchaseRefunded'},
};

/** Returns null if the user cancels the sign-in. The content is sent only after the server has verified Pro. */
async function requestAnswers(
  context: ServiceContext,
  {content, image}: AiDisclosure,
  signal?: AbortSignal,
) {
  const {billing, fileStorage, network} = context.platform;
  const receipt = context.settings.aiBoost
    ? await callStore(billing.getEntitlement())
    : null;
  if (!receipt) {
    throw new UserError('aiBoost.errors.proRequired');
  }
  if (!network.isConnected()) {
    throw new UserError('aiBoost.errors.offline');
  }
  if ((await signIn(context, 'ai_boost')) === 'cancelled') {
    return null;
  }
  const imageBase64 = image
    ? fromByteArray(await fileStorage.readFile(image.path))
    : undefined;
  const {drafts} = await callApi(
    context,
    async api => {
      await api.registerPurchase(receipt);
      return api.extractWithAi({...content, imageBase64}, signal);
    },
    FAILURE_MESSAGES,
  );
  return drafts;
}

/** Sends an accepted disclosure and updates its draft. A failure leaves the draft unchanged. */
export async function runAiBoost(
  context: ServiceContext,
  disclosure: AiDisclosure,
  signal?: AbortSignal,
): Promise<AiBoostResult | null> {
  const answers = await requestAnswers(context, disclosure, signal);
  const result = await context.database.runTransaction(async transaction => {
    // The draft may have been edited, confirmed or discarded during the request.
    const previousDraft = await draftTable.findRow(
      transaction,
      disclosure.draftKey,
    );
    if (!answers || !previousDraft || signal?.aborted) {
      return null;
    }
    const answer = findMatchingAnswer(previousDraft, answers);
    if (!answer) {
      throw new UserError('aiBoost.errors.failed');
    }
    const draft = await mergeExtractedDraft(
      transaction,
      context,
      previousDraft,
      completeAnswer(
        previousDraft,
        answer,
        isTextTruncated(disclosure.content.recognizedText),
      ),
    );
    await draftTable.upsertRows(transaction, [
      {...draft, recognitionStatus: null},
    ]);
    return {previousDraft, draft};
  });
  context.invalidateQueries(['draft']);
  return result;
}
