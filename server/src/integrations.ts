import {ApiError} from '@tallygoose/core/protocol';
import type {AiEndpoint} from './ai/aiEndpoint';
import type {AppleAuthorization} from './auth/appleAuthorization';
import type {IdentityProviders} from './auth/identityProviders';
import type {AppStore} from './purchases/appStore';
import type {PlayStore} from './purchases/playStore';
import type {RateFeed} from './rates/rateFeed';

/** The outside parties. One that is absent is switched off: its endpoints answer `not_configured`. */
export abstract class Integrations {
  abstract readonly rateFeed: RateFeed;
  abstract readonly identityProviders: IdentityProviders;
  abstract readonly appleAuthorization?: AppleAuthorization;
  abstract readonly appStore?: AppStore;
  abstract readonly playStore?: PlayStore;
  abstract readonly aiEndpoint?: AiEndpoint;
}

export function requireIntegration<
  Parties,
  Name extends keyof Parties & string,
>(parties: Parties, name: Name): NonNullable<Parties[Name]> {
  const integration = parties[name];
  if (!integration) {
    throw new ApiError('not_configured', `${name} is not configured`);
  }
  return integration;
}
