import {Body, Controller, Delete, Patch} from '@nestjs/common';
import {
  type Account,
  type RoleRequest,
  roleRequestSchema,
} from '@tallygoose/core/protocol';
import {CurrentAccount} from '../auth/decorators';
import {EmptyResponse, UuidParam} from '../http/decorators';
import {ParticipantsService} from './participants.service';

@Controller('ledgers/:ledgerId/participants/:userId')
export class ParticipantsController {
  constructor(private readonly participants: ParticipantsService) {}

  @Patch()
  @EmptyResponse()
  changeRole(
    @CurrentAccount() account: Account,
    @UuidParam('ledgerId') ledgerId: string,
    @UuidParam('userId') id: string,
    @Body({schema: roleRequestSchema}) {role}: RoleRequest,
  ): Promise<void> {
    return this.participants.changeRole(account.id, {ledgerId, id}, role);
  }

  @Delete()
  @EmptyResponse()
  removeParticipant(
    @CurrentAccount() account: Account,
    @UuidParam('ledgerId') ledgerId: string,
    @UuidParam('userId') id: string,
  ): Promise<void> {
    return this.participants.removeParticipant(account.id, {ledgerId, id});
  }
}
