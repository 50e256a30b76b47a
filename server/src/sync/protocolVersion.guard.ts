import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import {assertProtocolVersion} from '@tallygoose/core/protocol';
import type {FastifyRequest} from 'fastify';

type UnvalidatedRequest = FastifyRequest<{
  Body?: {protocolVersion?: unknown} | null;
}>;

/** A guard runs before validation, which the body of another protocol version would fail. */
@Injectable()
export class ProtocolVersionGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    const {body} = context.switchToHttp().getRequest<UnvalidatedRequest>();
    assertProtocolVersion(body?.protocolVersion);
    return true;
  }
}
