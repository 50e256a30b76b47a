import type {RateSource} from '../types/rates';
import {createRequiredContext} from '../utils/createRequiredContext';

export const [RateSourceContext, useRateSource] =
  createRequiredContext<RateSource>('RateSourceContext');
