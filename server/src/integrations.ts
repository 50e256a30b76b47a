import {ApiError} from '@tallygoose/core/protocol';
import type {AiEndpoint} from './ai/aiEndpoint';
import type {AppleAuthorization} from './auth/appleAuthorization';
import type {IdentityProviders} from './auth/identityProviders';
import type {AppStore} from './purchases/appStore';
import type {PlayStore} from './purchases/playStore';
import type {RateFeed} from './rates/rateFeed';

/** The external services. An absent one is disabled: its endpoints respond with `not_configured`. */
export abstract class Integrations {
  abstract readonly rateFeed: RateFeed;
  abstract readonly identityProviders: IdentityProviders;
  abstract readonly appleAuthorization?: AppleAuthorization;
  abstract readonly appStore?: AppStore;
  abstract readonly playStore?: PlayStore;
  abstract readonly aiEndpoint?: AiEndpoint;
}

/** Returns `container[name]`, and throws `not_configured` if it is unset. */
export function requireIntegration<
  Container,
  Name extends keyof Container & string,
>(container: Container, name: Name): NonNullable<Container[Name]> {
  const integration = container[name];
  if (!integration) {
    throw new ApiError('not_configured', `${name} is not configured`);
  }
  return integration;
}
