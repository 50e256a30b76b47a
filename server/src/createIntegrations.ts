import {createAiEndpoint} from './ai/aiEndpoint';
import {createAppleAuthorization} from './auth/appleAuthorization';
import {createIdentityProviders} from './auth/identityProviders';
import type {Clock} from './clock';
import type {Config} from './config';
import type {Integrations} from './integrations';
import {createAppStore} from './purchases/appStore';
import {createPlayStore} from './purchases/playStore';
import {createHttpRateFeed} from './rates/rateFeed';

/** Creates the clients of the external services that `config` enables. */
export function createIntegrations(config: Config, clock: Clock): Integrations {
  return {
    rateFeed: createHttpRateFeed(config.RATE_FEED_URL),
    identityProviders: createIdentityProviders(config),
    appleAuthorization: createAppleAuthorization(config, clock),
    appStore: createAppStore(config, clock),
    playStore: createPlayStore(config, clock),
    aiEndpoint: createAiEndpoint(config),
  };
}
