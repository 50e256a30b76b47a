import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiError} from '@tallygoose/core/protocol';
import {AuthService} from './auth.service';
import {type AuthenticatedRequest, IS_PUBLIC} from './decorators';

/** Requires a session on every route that is not marked `@Public()`. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly auth: AuthService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(IS_PUBLIC, context.getHandler())) {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const sessionToken =
      request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!sessionToken) {
      throw new ApiError(
        'unauthorized',
        'Authorization must be a Bearer token',
      );
    }
    request.account = await this.auth.authenticateSession(sessionToken);
    request.sessionToken = sessionToken;
    return true;
  }
}
