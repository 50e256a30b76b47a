import {z} from 'zod';

const signedDataSchema = z.string().min(1).max(16_384);

export const purchaseReceiptSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('apple'),
    /** StoreKit's `jwsRepresentation`. */
    signedTransaction: signedDataSchema,
  }),
  z.object({
    store: z.literal('google'),
    /** Play Billing's `originalJson`, unchanged. */
    purchaseData: signedDataSchema,
    signature: signedDataSchema,
  }),
]);

export const entitlementSchema = z.object({
  /** The account has a purchase that was not refunded. */
  isPro: z.boolean(),
});

/** The store's signed proof of purchase, which the server verifies. */
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
