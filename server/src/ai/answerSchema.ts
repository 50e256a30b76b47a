import {CATEGORIES, EXPENSE_KINDS} from '@tallygoose/core';
import {z} from 'zod';

/** What the model answers. Strict structured output requires every property, so an unknown value is null. */
export const answerSchema = z.object({
  expenses: z.array(
    z.object({
      amount: z.string().nullable(),
      currency: z.string().nullable(),
      date: z.string().nullable(),
      time: z.string().nullable(),
      merchant: z.string().nullable(),
      category: z.enum(CATEGORIES).nullable(),
      kind: z.enum(EXPENSE_KINDS).nullable(),
      uncertainFields: z.array(z.enum(['amount', 'currency', 'date'])),
    }),
  ),
});

export type AnsweredExpense = z.infer<typeof answerSchema>['expenses'][number];
