import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import {ApiError, PROTOCOL_VERSION} from '@tallygoose/core/protocol';
import type {FastifyRequest} from 'fastify';

type UnvalidatedRequest = FastifyRequest<{
  Body?: {protocolVersion?: unknown} | null;
}>;

/** A guard runs before validation, which the body of another protocol version would fail. */
@Injectable()
export class ProtocolVersionGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    const {body} = context.switchToHttp().getRequest<UnvalidatedRequest>();
    const version = body?.protocolVersion;
    if (typeof version === 'number' && version !== PROTOCOL_VERSION) {
      throw new ApiError(
        version < PROTOCOL_VERSION ? 'upgrade_required' : 'invalid_request',
        `protocolVersion must be ${PROTOCOL_VERSION}, got ${version}`,
      );
    }
    return true;
  }
}
