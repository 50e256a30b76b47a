import type {PlatformServices} from '../platform';
import {createRequiredContext} from '../utils/createRequiredContext';

export const [PlatformContext, usePlatform] =
  createRequiredContext<PlatformServices>('PlatformContext');
