export const CATEGORIES = [
  'food',
  'groceries',
  'transport',
  'fuel',
  'hotels',
  'flights',
  'shopping',
  'entertainment',
  'rent',
  'mortgage',
  'car_payment',
  'utilities',
  'internet',
  'healthcare',
  'education',
  'insurance',
  'gifts',
  'fees',
  'office',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];
