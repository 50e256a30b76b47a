import {Module} from '@nestjs/common';
import {LedgersModule} from '../ledgers/ledgers.module';
import {AttachmentsController} from './attachments.controller';
import {AttachmentsService} from './attachments.service';

@Module({
  imports: [LedgersModule],
  controllers: [AttachmentsController],
  providers: [AttachmentsService],
})
export class AttachmentsModule {}
