export {getLocalCurrency} from './currency';
export {extractDrafts} from './extractDrafts';
export * from './types';
