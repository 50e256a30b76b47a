import {Injectable} from '@nestjs/common';
import {
  type Account,
  ApiError,
  type SessionRequest,
  type SessionResponse,
} from '@tallygoose/core/protocol';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import {AccountsService} from '../accounts/accounts.service';
import {Clock} from '../clock';
import {Integrations, requireIntegration} from '../integrations';
import {generateToken} from '../tokens';
import {AuthRepository} from './auth.repository';
import {verifyIdentityToken} from './verifyIdentityToken';

const TOKEN_BYTES = 32;
const NONCE_LIFETIME_MS = 10 * millisecondsInMinute;
export const SESSION_IDLE_TIMEOUT_MS = 180 * millisecondsInDay;
/** Limits the writes of `expires_at` to one per interval. */
const SESSION_EXTENSION_INTERVAL_MS = millisecondsInHour;

@Injectable()
export class AuthService {
  constructor(
    private readonly repository: AuthRepository,
    private readonly accounts: AccountsService,
    private readonly integrations: Integrations,
    private readonly clock: Clock,
  ) {}

  async createNonce(): Promise<string> {
    const now = this.clock.getTime();
    const nonce = generateToken(TOKEN_BYTES);
    await this.repository.insertNonce(
      nonce,
      new Date(now + NONCE_LIFETIME_MS),
      new Date(now),
    );
    return nonce;
  }

  async createSession({
    provider,
    identityToken,
    displayName,
    authorizationCode,
    isRenewal,
  }: SessionRequest): Promise<SessionResponse> {
    const identityProvider = requireIntegration(
      this.integrations.identityProviders,
      provider,
    );
    const now = this.clock.getTime();
    const claims = await verifyIdentityToken(
      identityToken,
      identityProvider,
      now,
    );
    if (!(await this.repository.consumeNonce(claims.nonce, new Date(now)))) {
      throw new ApiError(
        'invalid_identity_token',
        'identityToken: nonce is unknown, used or expired',
      );
    }
    const account = await this.accounts.registerAccount({
      provider,
      subject: claims.sub,
      name: displayName || claims.name,
      authorizationCode,
      isRenewal,
    });
    const sessionToken = generateToken(TOKEN_BYTES);
    await this.repository.insertSession(
      sessionToken,
      account.id,
      new Date(now + SESSION_IDLE_TIMEOUT_MS),
      new Date(now),
    );
    return {sessionToken, account, serverTime: this.clock.getTime()};
  }

  async authenticateSession(sessionToken: string): Promise<Account> {
    const now = this.clock.getTime();
    const session = await this.repository.findSession(
      sessionToken,
      new Date(now),
    );
    if (!session) {
      throw new ApiError('unauthorized', 'session token is unknown or expired');
    }
    const expiryTime = now + SESSION_IDLE_TIMEOUT_MS;
    if (
      expiryTime - Date.parse(session.expiresAt) >=
      SESSION_EXTENSION_INTERVAL_MS
    ) {
      await this.repository.extendSession(sessionToken, new Date(expiryTime));
    }
    return session.account;
  }

  deleteSession(sessionToken: string): Promise<void> {
    return this.repository.deleteSession(sessionToken);
  }
}
