import {Module} from '@nestjs/common';
import {LedgersModule} from '../ledgers/ledgers.module';
import {ChangeListener} from './changeListener';
import {PushService} from './push.service';
import {SyncController} from './sync.controller';
import {SyncService} from './sync.service';
import {WaitService} from './wait.service';

@Module({
  imports: [LedgersModule],
  controllers: [SyncController],
  providers: [SyncService, PushService, WaitService, ChangeListener],
})
export class SyncModule {}
