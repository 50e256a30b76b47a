import {BUSINESS_VOCABULARY} from './business';
import {FOOD_VOCABULARY} from './food';
import {HOUSEHOLD_VOCABULARY} from './household';
import {LEISURE_VOCABULARY} from './leisure';
import {TRAVEL_VOCABULARY} from './travel';
import type {CategoryVocabulary} from './types';

export const CATEGORY_VOCABULARY: CategoryVocabulary = {
  ...FOOD_VOCABULARY,
  ...TRAVEL_VOCABULARY,
  ...HOUSEHOLD_VOCABULARY,
  ...LEISURE_VOCABULARY,
  ...BUSINESS_VOCABULARY,
};
