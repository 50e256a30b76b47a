import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import {ApiSecurity} from '@nestjs/swagger';
import type {Account} from '@tallygoose/core/protocol';
import type {FastifyRequest} from 'fastify';

export interface AuthenticatedRequest extends FastifyRequest {
  account: Account;
  sessionToken: string;
}

export const IS_PUBLIC = Symbol('IS_PUBLIC');

/** Exempts a route from `SessionGuard`. */
export const Public = () =>
  applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));

function createRequestDecorator(property: 'account' | 'sessionToken') {
  return createParamDecorator(
    (_data: unknown, context) =>
      context.switchToHttp().getRequest<AuthenticatedRequest>()[property],
  );
}

export const CurrentAccount = createRequestDecorator('account');
export const SessionToken = createRequestDecorator('sessionToken');
