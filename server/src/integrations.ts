import type {AppleAuthorization} from './auth/appleAuthorization';
import type {IdentityProviders} from './auth/identityProviders';
import type {RateFeed} from './rates/rateFeed';

/** The outside parties. One that is absent is switched off: its endpoints answer `not_configured`. */
export abstract class Integrations {
  abstract readonly rateFeed: RateFeed;
  abstract readonly identityProviders: IdentityProviders;
  abstract readonly appleAuthorization?: AppleAuthorization;
}
