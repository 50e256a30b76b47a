export {classifyAttachmentKind, isPaymentNotice} from './documentKind';
export {extractDocumentDraft, findDocumentValue} from './extractDocumentDraft';
