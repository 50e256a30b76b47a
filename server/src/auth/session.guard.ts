import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
  type OnModuleInit,
} from '@nestjs/common';
import {HttpAdapterHost, Reflector} from '@nestjs/core';
import type {FastifyAdapter} from '@nestjs/platform-fastify';
import {ApiError} from '@tallygoose/core/protocol';
import type {FastifyRequest} from 'fastify';
import {AuthService} from './auth.service';
import {IS_PUBLIC, type Session} from './decorators';

/** Requires a session on every route that is not marked `@Public()`. */
@Injectable()
export class SessionGuard implements CanActivate, OnModuleInit {
  constructor(
    private readonly reflector: Reflector,
    private readonly adapterHost: HttpAdapterHost<FastifyAdapter>,
    private readonly auth: AuthService,
  ) {}

  /** A guard runs after the body is parsed, so routes with a raised body limit are also checked before it is read. */
  onModuleInit(): void {
    const fastify = this.adapterHost.httpAdapter.getInstance();
    fastify.addHook('preParsing', async request => {
      if (request.routeOptions.config.bodyLimit) {
        await this.authenticateRequest(request);
      }
    });
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (!this.reflector.get(IS_PUBLIC, context.getHandler())) {
      const request = context.switchToHttp().getRequest<FastifyRequest>();
      Object.assign(request, await this.authenticateRequest(request));
    }
    return true;
  }

  private async authenticateRequest({
    headers,
  }: FastifyRequest): Promise<Session> {
    const sessionToken = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!sessionToken) {
      throw new ApiError(
        'unauthorized',
        'Authorization must be a Bearer token',
      );
    }
    const account = await this.auth.authenticateSession(sessionToken);
    return {account, sessionToken};
  }
}
