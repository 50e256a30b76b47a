export {findCurrencyTerms, getLocalCurrency} from './currency';
export {classifyAttachmentKind} from './document';
export {extractDrafts, hasOversizedAmount} from './extractDrafts';
export * from './types';
