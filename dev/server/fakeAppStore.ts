import {X509Certificate} from 'node:crypto';
import {type JWTPayload, SignJWT} from 'jose';
import type {Clock} from '../../server/src/clock';
import type {AppStore} from '../../server/src/purchases/appStore';
import type {CertificateChain} from './certificateChain';

const PRODUCT = {bundleId: 'dev.tallygoose', productId: 'pro'};

interface FakeAppStore extends AppStore {
  /** `overrides` replace fields of the valid transaction. */
  signReceipt(
    transactionId: string,
    overrides?: JWTPayload,
  ): Promise<{store: 'apple'; signedTransaction: string}>;
  signNotification(
    notificationType: string,
    signedTransactionInfo?: string,
  ): Promise<{signedPayload: string}>;
  /** Resolves with the body that Apple posts to the server after a refund. */
  signRefundNotification(
    transactionId: string,
  ): Promise<{signedPayload: string}>;
}

/** Signs receipts and notifications in the App Store's format with its own keys. */
export function createFakeAppStore(
  {x5c, leafPrivateKey}: CertificateChain,
  clock: Clock,
): FakeAppStore {
  const signPayload = (payload: JWTPayload) =>
    new SignJWT({signedDate: clock.getTime(), ...payload})
      .setProtectedHeader({alg: 'ES256', x5c})
      .sign(leafPrivateKey);

  const store: FakeAppStore = {
    ...PRODUCT,
    rootFingerprint: new X509Certificate(Buffer.from(x5c[2], 'base64'))
      .fingerprint256,
    signReceipt: async (transactionId, overrides) => ({
      store: 'apple',
      signedTransaction: await signPayload({
        ...PRODUCT,
        transactionId,
        originalTransactionId: transactionId,
        type: 'Non-Consumable',
        environment: 'Sandbox',
        ...overrides,
      }),
    }),
    signNotification: async (notificationType, signedTransactionInfo) => ({
      signedPayload: await signPayload({
        notificationType,
        version: '2.0',
        data: {signedTransactionInfo},
      }),
    }),
    async signRefundNotification(transactionId) {
      const {signedTransaction} = await store.signReceipt(transactionId, {
        revocationDate: clock.getTime(),
      });
      return store.signNotification('REFUND', signedTransaction);
    },
  };
  return store;
}
