import {Module} from '@nestjs/common';
import {AttachmentStore} from '../attachments/attachmentStore';
import {PostgresAttachmentStore} from '../attachments/postgresAttachmentStore';
import {LedgersRepository} from './ledgers.repository';
import {LedgersService} from './ledgers.service';
import {MembershipsRepository} from './memberships.repository';
import {RecordsRepository} from './records.repository';

const providers = [
  LedgersService,
  LedgersRepository,
  MembershipsRepository,
  RecordsRepository,
  {provide: AttachmentStore, useClass: PostgresAttachmentStore},
];

@Module({providers, exports: providers})
export class LedgersModule {}
