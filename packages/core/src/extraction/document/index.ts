export {classifyAttachmentKind, isPaymentNotice} from './documentKind';
export {extractDocumentDraft} from './extractDocumentDraft';
