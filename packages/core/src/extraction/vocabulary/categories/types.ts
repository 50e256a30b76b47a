import type {Category} from '../../../categories';

/** Phrases separated by `|` or a line break. Regular English plurals match too. */
interface CategoryTerms {
  /** Purposes that outrank the goods named with them: a watch as a `gift`, travel `insurance`. */
  decisive?: string;
  /** Goods, services and kinds of business. */
  terms: string;
  /** Brands that are payees. They also identify the merchant. */
  chains?: string;
  /** Words with other meanings, which count only when nothing else does. */
  weak?: string;
}

export type CategoryVocabulary = Partial<Record<Category, CategoryTerms>>;
