import {
  CATEGORIES,
  currencySchema,
  localDateSchema,
  LOCALES,
  rateSchema,
} from '@tallygoose/core';
import {z} from 'zod';

/** Each field falls back to its default on its own, so settings stored by an earlier version keep their other values. */
export const settingsSchema = z.object({
  /** Null follows the device's language. */
  locale: z.enum(LOCALES).nullable().catch(null),
  defaultCategory: z.enum(CATEGORIES).catch('other'),
  lastLedgerId: z.string().nullable().catch(null),
  /** Null follows `lastLedgerId`. */
  widgetLedgerId: z.string().nullable().catch(null),
  /** The store's last known answer. The server checks the purchase itself. */
  isPro: z.boolean().catch(false),
  aiBoost: z.boolean().catch(false),
  isAppLockOn: z.boolean().catch(false),
  lastRateFetchDay: localDateSchema.nullable().catch(null),
  manualRates: z.record(currencySchema, rateSchema).catch({}),
});

export type Settings = z.infer<typeof settingsSchema>;
