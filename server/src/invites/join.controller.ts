import {Body, Controller, Post} from '@nestjs/common';
import {
  type Account,
  type InviteAcceptance,
  inviteAcceptanceSchema,
  type InvitePreview,
  invitePreviewSchema,
  type InviteTokenRequest,
  inviteTokenRequestSchema,
} from '@tallygoose/core/protocol';
import {CurrentAccount, Public} from '../auth/decorators';
import {JsonResponse} from '../http/decorators';
import {JoinService} from './join.service';

/** Tokens are sent in the body, which proxies do not log. */
@Controller('invites')
export class JoinController {
  constructor(private readonly join: JoinService) {}

  @Post('preview')
  @Public()
  @JsonResponse(invitePreviewSchema)
  previewInvite(
    @Body({schema: inviteTokenRequestSchema}) {token}: InviteTokenRequest,
  ): Promise<InvitePreview> {
    return this.join.previewInvite(token);
  }

  @Post('accept')
  @JsonResponse(inviteAcceptanceSchema)
  acceptInvite(
    @CurrentAccount() account: Account,
    @Body({schema: inviteTokenRequestSchema}) {token}: InviteTokenRequest,
  ): Promise<InviteAcceptance> {
    return this.join.acceptInvite(account.id, token);
  }
}
