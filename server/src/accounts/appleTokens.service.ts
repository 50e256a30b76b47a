import {Inject, Injectable} from '@nestjs/common';
import type {Logger} from 'pino';
import {Integrations} from '../integrations';
import {LOGGER} from '../logger';

/** Sign in with Apple's refresh tokens. A failure blocks neither sign-in nor deletion; it makes the revocation manual. */
@Injectable()
export class AppleTokensService {
  constructor(
    private readonly integrations: Integrations,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** Returns the refresh token, if Apple issued one. */
  async exchangeCode(authorizationCode?: string): Promise<string | null> {
    const {appleAuthorization} = this.integrations;
    if (!authorizationCode || !appleAuthorization) {
      return null;
    }
    try {
      return await appleAuthorization.exchangeCode(authorizationCode);
    } catch (err) {
      this.logger.warn({err}, 'Apple code exchange failed');
      return null;
    }
  }

  /** Returns whether the token was revoked. */
  async revokeToken(refreshToken: string | null): Promise<boolean> {
    const {appleAuthorization} = this.integrations;
    if (!refreshToken || !appleAuthorization) {
      return false;
    }
    try {
      await appleAuthorization.revokeToken(refreshToken);
      return true;
    } catch (err) {
      this.logger.warn({err}, 'Apple token revocation failed');
      return false;
    }
  }
}
