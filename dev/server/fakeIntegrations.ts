import type {Clock} from '../../server/src/clock';
import type {Integrations} from '../../server/src/integrations';
import type {CertificateChain} from './certificateChain';
import {fakeAiEndpoint} from './fakeAiEndpoint';
import {createFakeAppStore} from './fakeAppStore';
import {createFakeIdentityProvider} from './fakeIdentityProvider';
import {createFakeRateFeed} from './fakeRateFeed';

export type FakeIntegrations = Awaited<
  ReturnType<typeof createFakeIntegrations>
>;

/** Stand-ins for the external services, with the controls that the dev routes and the tests use. */
export async function createFakeIntegrations(
  clock: Clock,
  storeChain: CertificateChain,
) {
  const identityProvider = await createFakeIdentityProvider(clock);
  return {
    rateFeed: createFakeRateFeed(clock),
    identityProviders: {apple: identityProvider, google: identityProvider},
    appStore: createFakeAppStore(storeChain, clock),
    aiEndpoint: fakeAiEndpoint,
  } satisfies Integrations;
}
