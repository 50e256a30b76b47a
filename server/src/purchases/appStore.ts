import {toInstant} from '@tallygoose/core';
import {z} from 'zod';
import type {Clock} from '../clock';
import type {Config} from '../config';
import {
  APP_STORE_ENVIRONMENTS,
  type AppStoreServerApi,
  createAppStoreServerApi,
} from './appStoreServerApi';
import type {PurchaseStatus} from './purchaseStatus';
import {verifyAppleSignature} from './verifyAppleSignature';

/** The SHA-256 fingerprint of Apple Root CA - G3, which is valid until 2039. */
const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

export interface AppStore {
  rootFingerprint: string;
  bundleId: string;
  productId: string;
  /** Absent without an In-App Purchase key. */
  serverApi?: AppStoreServerApi;
}

const notificationSchema = z.object({
  data: z.object({signedTransactionInfo: z.string().optional()}).optional(),
});

export function createAppStore(
  config: Config,
  clock: Clock,
): AppStore | undefined {
  if (!config.APPLE_BUNDLE_ID) {
    return undefined;
  }
  return {
    rootFingerprint: APPLE_ROOT_FINGERPRINT,
    bundleId: config.APPLE_BUNDLE_ID,
    productId: config.PRO_PRODUCT_ID,
    serverApi: createAppStoreServerApi(config, clock),
  };
}

export async function verifyAppStoreTransaction(
  {rootFingerprint, bundleId, productId}: AppStore,
  signedTransaction: string,
): Promise<PurchaseStatus> {
  const payload = await verifyAppleSignature(
    signedTransaction,
    rootFingerprint,
  );
  const {originalTransactionId, revocationDate} = z
    .object({
      bundleId: z.literal(bundleId),
      productId: z.literal(productId),
      environment: z.enum(APP_STORE_ENVIRONMENTS),
      originalTransactionId: z.string(),
      revocationDate: z.number().optional(),
    })
    .parse(payload);
  return {
    store: 'apple',
    id: originalTransactionId,
    isRefunded: revocationDate !== undefined,
    statedAt: toInstant(payload.signedDate),
  };
}

/**
 * Returns the status in a version 2 notification, if it concerns a transaction. `REFUND`, `REVOKE` and `REFUND_REVERSED`
 * need no cases of their own, because each carries the transaction in its new state.
 */
export async function verifyAppStoreNotification(
  appStore: AppStore,
  signedPayload: string,
): Promise<PurchaseStatus | undefined> {
  const {data} = notificationSchema.parse(
    await verifyAppleSignature(signedPayload, appStore.rootFingerprint),
  );
  return data?.signedTransactionInfo
    ? verifyAppStoreTransaction(appStore, data.signedTransactionInfo)
    : undefined;
}
