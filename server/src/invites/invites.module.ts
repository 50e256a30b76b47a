import {Module} from '@nestjs/common';
import {LedgersModule} from '../ledgers/ledgers.module';
import {InvitesController} from './invites.controller';
import {InvitesRepository} from './invites.repository';
import {InvitesService} from './invites.service';
import {JoinController} from './join.controller';
import {JoinService} from './join.service';

@Module({
  imports: [LedgersModule],
  controllers: [InvitesController, JoinController],
  providers: [InvitesService, JoinService, InvitesRepository],
  exports: [JoinService],
})
export class InvitesModule {}
