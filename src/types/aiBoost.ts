import type {RecordKey} from '@tallygoose/core';
import type {AiExtractionRequest} from '@tallygoose/core/protocol';
import type {Draft} from './draft';

/** What the user is shown and accepts. The request is built from this alone. */
export interface AiDisclosure {
  draftKey: RecordKey;
  content: Omit<AiExtractionRequest, 'imageBase64'>;
  /** The first page of the draft's first attachment. */
  image: {path: string; uri: string} | null;
}

export interface AiBoostResult {
  previousDraft: Draft;
  draft: Draft;
}
