import {Controller, Get, Inject, Param, Res} from '@nestjs/common';
import {ApiProduces} from '@nestjs/swagger';
import {ApiError} from '@tallygoose/core/protocol';
import type {FastifyReply} from 'fastify';
import {Public} from '../auth/decorators';
import {CONFIG, type Config} from '../config';
import {getInviteLinks} from '../invites/inviteLinks';
import {JoinService} from '../invites/join.service';
import {sendPage} from './sendPage';

@Controller()
@ApiProduces('text/html')
export class PagesController {
  constructor(
    private readonly join: JoinService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  /** Redeems nothing, because messaging apps open links to build previews. */
  @Get('invite/:token')
  @Public()
  async showInvite(
    @Param('token') token: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    try {
      const preview = await this.join.previewInvite(token);
      await sendPage(reply, 'invite', {
        ...preview,
        ...getInviteLinks(this.config, token),
        canEdit: preview.role === 'editor',
        isWeChat:
          reply.request.headers['user-agent']?.includes('MicroMessenger'),
        appStoreUrl: this.config.APP_STORE_URL,
        playStoreUrl: this.config.PLAY_STORE_URL,
      });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      await sendPage(reply.status(error.status), 'invalidInvite', {
        [error.code]: true,
      });
    }
  }

  @Get('account-deletion')
  @Public()
  showAccountDeletion(@Res() reply: FastifyReply): Promise<void> {
    return sendPage(reply, 'accountDeletion', {
      supportEmail: this.config.SUPPORT_EMAIL,
    });
  }
}
