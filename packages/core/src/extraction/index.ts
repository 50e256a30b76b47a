export {findCurrencyTerms, getLocalCurrency} from './currency';
export {classifyAttachmentKind} from './document';
export {extractDrafts} from './extractDrafts';
export * from './types';
