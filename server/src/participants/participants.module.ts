import {Module} from '@nestjs/common';
import {LedgersModule} from '../ledgers/ledgers.module';
import {ParticipantsController} from './participants.controller';
import {ParticipantsService} from './participants.service';

@Module({
  imports: [LedgersModule],
  controllers: [ParticipantsController],
  providers: [ParticipantsService],
})
export class ParticipantsModule {}
