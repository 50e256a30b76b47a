export {findCurrencyTerms, getLocalCurrency} from './currency';
export {classifyAttachmentKind} from './document';
export {extractDrafts, findOmittedAmount} from './extractDrafts';
export * from './types';
