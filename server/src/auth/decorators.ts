import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import {ApiSecurity} from '@nestjs/swagger';
import type {Account} from '@tallygoose/core/protocol';

/** What `SessionGuard` adds to the request. */
export interface Session {
  account: Account;
  sessionToken: string;
}

export const IS_PUBLIC = Symbol('IS_PUBLIC');

/** Exempts a route from `SessionGuard`. */
export const Public = () =>
  applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));

function createRequestDecorator(property: keyof Session) {
  return createParamDecorator(
    (_data: unknown, context) =>
      context.switchToHttp().getRequest<Session>()[property],
  );
}

export const CurrentAccount = createRequestDecorator('account');
export const SessionToken = createRequestDecorator('sessionToken');
