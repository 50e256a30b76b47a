import {Inject, Injectable} from '@nestjs/common';
import type {Attachment, RecordKey} from '@tallygoose/core';
import {ApiError, assertAttachmentContent} from '@tallygoose/core/protocol';
import {lockAccount} from '../accounts/lockAccount';
import {CONFIG, type Config} from '../config';
import {Database, type Queryable} from '../database/database';
import {LedgersService} from '../ledgers/ledgers.service';
import {RecordsRepository} from '../ledgers/records.repository';
import {AttachmentStore} from './attachmentStore';

@Injectable()
export class AttachmentsService {
  constructor(
    private readonly database: Database,
    private readonly ledgers: LedgersService,
    private readonly records: RecordsRepository,
    private readonly store: AttachmentStore,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async uploadFile(
    userId: string,
    key: RecordKey,
    content: Buffer,
  ): Promise<void> {
    const {ledgerId} = key;
    // The owner's account guards the quota, and has to be locked before the ledger.
    const {ownerId} = await this.ledgers.authorizeRead(
      userId,
      ledgerId,
      'editExpenses',
    );
    await this.database.runInTransaction(async transaction => {
      await lockAccount(transaction, ownerId);
      await this.ledgers.authorizeWrite(
        transaction,
        userId,
        ledgerId,
        'editExpenses',
      );
      const attachment = await this.getAttachment(transaction, key);
      assertAttachmentContent(attachment, content);
      if (await this.store.hasFile(transaction, key)) {
        return;
      }
      const maxByteCount = this.config.ATTACHMENT_BYTES_PER_ACCOUNT;
      const storedByteCount = await this.store.countStoredBytes(
        transaction,
        ownerId,
      );
      if (storedByteCount + content.length > maxByteCount) {
        throw new ApiError(
          'storage_limit',
          `the ledgers of an account hold at most ${maxByteCount} bytes of attachments`,
          {limit: maxByteCount},
        );
      }
      await this.store.writeFile(transaction, key, content);
      // Delivering the record again tells devices that got `not_uploaded` to retry.
      await this.ledgers.commitRecords(transaction, ledgerId, [attachment]);
    });
  }

  async downloadFile(
    userId: string,
    key: RecordKey,
  ): Promise<{mimeType: string; content: Buffer}> {
    await this.ledgers.authorizeRead(userId, key.ledgerId, 'read');
    const {mimeType} = await this.getAttachment(this.database, key);
    const content = await this.store.readFile(this.database, key);
    if (!content) {
      throw new ApiError('not_uploaded', 'attachment has not been uploaded');
    }
    return {mimeType, content};
  }

  private async getAttachment(
    queryable: Queryable,
    key: RecordKey,
  ): Promise<Attachment> {
    const attachment = await this.records.findLiveRecord(
      queryable,
      'attachment',
      key,
    );
    if (!attachment) {
      throw new ApiError('not_found', 'attachment not found');
    }
    return attachment;
  }
}
