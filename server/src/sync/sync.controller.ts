import {finished} from 'node:stream';
import {Body, Controller, Header, Post, Res, UseGuards} from '@nestjs/common';
import {
  type Account,
  type SyncRequest,
  syncRequestSchema,
  syncResponseSchema,
  type WaitRequest,
  waitRequestSchema,
  type WaitResponse,
  waitResponseSchema,
} from '@tallygoose/core/protocol';
import type {FastifyReply} from 'fastify';
import {Observable} from 'rxjs';
import {CurrentAccount} from '../auth/decorators';
import {JsonResponse} from '../http/decorators';
import {ProtocolVersionGuard} from './protocolVersion.guard';
import {SyncService} from './sync.service';
import {WaitService} from './wait.service';

@Controller('sync')
@UseGuards(ProtocolVersionGuard)
export class SyncController {
  constructor(
    private readonly sync: SyncService,
    private readonly wait: WaitService,
  ) {}

  @Post()
  @Header('Content-Type', 'application/json; charset=utf-8')
  @JsonResponse(syncResponseSchema)
  syncLedgers(
    @CurrentAccount() account: Account,
    @Body({schema: syncRequestSchema}) {ledgers}: SyncRequest,
  ): Promise<string> {
    return this.sync.syncLedgers(account.id, ledgers);
  }

  @Post('wait')
  @JsonResponse(waitResponseSchema)
  waitForChanges(
    @CurrentAccount() account: Account,
    @Body({schema: waitRequestSchema}) {ledgers}: WaitRequest,
    @Res({passthrough: true}) reply: FastifyReply,
  ): Promise<WaitResponse> {
    const disconnection = new Observable<void>(subscriber =>
      finished(reply.raw, () => subscriber.next()),
    );
    return this.wait.waitForChanges(account.id, ledgers, disconnection);
  }
}
