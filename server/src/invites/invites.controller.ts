import {Body, Controller, Delete, Get, HttpStatus, Post} from '@nestjs/common';
import {
  type Account,
  type CreatedInvite,
  createdInviteSchema,
  type InviteList,
  inviteListSchema,
  type RoleRequest,
  roleRequestSchema,
} from '@tallygoose/core/protocol';
import {CurrentAccount} from '../auth/decorators';
import {EmptyResponse, JsonResponse, UuidParam} from '../http/decorators';
import {InvitesService} from './invites.service';

@Controller('ledgers/:ledgerId/invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Post()
  @JsonResponse(createdInviteSchema, HttpStatus.CREATED)
  createInvite(
    @CurrentAccount() account: Account,
    @UuidParam('ledgerId') ledgerId: string,
    @Body({schema: roleRequestSchema}) {role}: RoleRequest,
  ): Promise<CreatedInvite> {
    return this.invites.createInvite(account.id, ledgerId, role);
  }

  @Get()
  @JsonResponse(inviteListSchema)
  async listInvites(
    @CurrentAccount() account: Account,
    @UuidParam('ledgerId') ledgerId: string,
  ): Promise<InviteList> {
    const invites = await this.invites.listPendingInvites(account.id, ledgerId);
    return {invites};
  }

  @Delete(':inviteId')
  @EmptyResponse()
  cancelInvite(
    @CurrentAccount() account: Account,
    @UuidParam('ledgerId') ledgerId: string,
    @UuidParam('inviteId') id: string,
  ): Promise<void> {
    return this.invites.cancelInvite(account.id, {ledgerId, id});
  }
}
