import {type KeyObject, verify} from 'node:crypto';
import {toInstant} from '@tallygoose/core';
import {z} from 'zod';
import type {Clock} from '../clock';
import type {Config} from '../config';
import {fetchVoidedPurchaseTokens} from './playDeveloperApi';
import type {PurchaseStatus} from './purchaseStatus';

/** In the signed JSON, a pending purchase has state 4. */
const PURCHASED_STATE = 0;

export interface PlayStore {
  licenseKey: KeyObject;
  packageName: string;
  productId: string;
  /** Resolves with the tokens of the purchases that were refunded or charged back in the last 30 days. */
  listVoidedPurchaseTokens(): Promise<string[]>;
}

export function createPlayStore(
  config: Config,
  clock: Clock,
): PlayStore | undefined {
  const {
    PLAY_LICENSE_KEY: licenseKey,
    ANDROID_PACKAGE_NAME: packageName,
    PLAY_SERVICE_ACCOUNT_EMAIL: email,
    PLAY_SERVICE_ACCOUNT_KEY: privateKey,
  } = config;
  if (!licenseKey || !packageName || !email || !privateKey) {
    return undefined;
  }
  return {
    licenseKey,
    packageName,
    productId: config.PRO_PRODUCT_ID,
    listVoidedPurchaseTokens: () =>
      fetchVoidedPurchaseTokens(packageName, {email, privateKey}, clock),
  };
}

export function verifyPlayPurchase(
  {licenseKey, packageName, productId}: PlayStore,
  {purchaseData, signature}: {purchaseData: string; signature: string},
): PurchaseStatus {
  if (
    !verify(
      'sha1',
      Buffer.from(purchaseData),
      licenseKey,
      Buffer.from(signature, 'base64'),
    )
  ) {
    throw new Error('signature does not match purchaseData');
  }
  const {purchaseToken} = z
    .object({
      packageName: z.literal(packageName),
      productId: z.literal(productId),
      purchaseState: z.literal(PURCHASED_STATE),
      purchaseToken: z.string(),
    })
    .parse(JSON.parse(purchaseData));
  // Google never reinstates a voided token, so a receipt has the earliest `statedAt` and overrides no refund.
  return {
    store: 'google',
    id: purchaseToken,
    isRefunded: false,
    statedAt: toInstant(0),
  };
}
