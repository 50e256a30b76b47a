import type {Attachment, RateSet} from '@tallygoose/core';
import type {
  Account,
  AccountDeletion,
  AccountUpdate,
  AiExtractionRequest,
  AiExtractionResponse,
  CreatedInvite,
  Entitlement,
  InviteAcceptance,
  InviteList,
  InvitePreview,
  MemberRole,
  NonceResponse,
  PurchaseReceipt,
  SessionRequest,
  SessionResponse,
  SyncRequest,
  SyncResponse,
  WaitRequest,
  WaitResponse,
} from '@tallygoose/core/protocol';

export interface ParticipantKey {
  ledgerId: string;
  userId: string;
}

export type AttachmentFile = Pick<
  Attachment,
  'ledgerId' | 'id' | 'mimeType' | 'byteSize'
>;

/**
 * The Tallygoose server, as the app calls it; see docs/sync-protocol.md. A call rejects with `ApiError` when our server
 * refused it, and with `TransportError` when no valid answer of our server arrived.
 */
export interface Api {
  getRates(): Promise<RateSet>;

  createNonce(): Promise<NonceResponse>;
  createSession(request: SessionRequest): Promise<SessionResponse>;
  /** Takes the token itself, because the device deletes it without waiting for the server. */
  deleteSession(sessionToken: string): Promise<void>;
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
  deleteAccount(): Promise<AccountDeletion>;

  syncLedgers(
    request: SyncRequest,
    signal?: AbortSignal,
  ): Promise<SyncResponse>;
  waitForChanges(
    request: WaitRequest,
    signal?: AbortSignal,
  ): Promise<WaitResponse>;
  uploadAttachment(
    file: AttachmentFile,
    bytes: Uint8Array,
    signal?: AbortSignal,
  ): Promise<void>;
  downloadAttachment(file: AttachmentFile): Promise<Uint8Array>;

  createInvite(ledgerId: string, role: MemberRole): Promise<CreatedInvite>;
  listInvites(ledgerId: string): Promise<InviteList>;
  cancelInvite(ledgerId: string, inviteId: string): Promise<void>;
  previewInvite(token: string): Promise<InvitePreview>;
  acceptInvite(token: string): Promise<InviteAcceptance>;
  changeRole(participant: ParticipantKey, role: MemberRole): Promise<void>;
  removeParticipant(participant: ParticipantKey): Promise<void>;

  registerPurchase(receipt: PurchaseReceipt): Promise<Entitlement>;
  extractWithAi(
    request: AiExtractionRequest,
    signal?: AbortSignal,
  ): Promise<AiExtractionResponse>;
}
