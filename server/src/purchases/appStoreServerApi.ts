import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {z} from 'zod';
import type {Clock} from '../clock';
import type {Config} from '../config';
import {fetchText} from '../http/fetchText';
import {signAssertion} from '../http/signAssertion';

/** App Review and TestFlight buy in the sandbox. */
export const APP_STORE_ENVIRONMENTS = ['Production', 'Sandbox'] as const;

export type AppStoreEnvironment = (typeof APP_STORE_ENVIRONMENTS)[number];

const APPLE_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const HISTORY_RETENTION_MS = {
  Production: 180 * millisecondsInDay,
  Sandbox: 30 * millisecondsInDay,
};
/** Apple rejects a `startDate` that precedes the retention period by its own clock. */
const START_DATE_MARGIN_MS = millisecondsInHour;
const REFUND_NOTIFICATION_TYPES = ['REFUND', 'REVOKE', 'REFUND_REVERSED'];
const REQUEST_TIMEOUT_MS = 30_000;

const historyPageSchema = z.object({
  notificationHistory: z
    .array(z.object({signedPayload: z.string()}))
    .default([]),
  hasMore: z.boolean().optional(),
  paginationToken: z.string().nullish(),
});

export interface AppStoreServerApi {
  /** Resolves with the signed payload of each notification of a refund, a revocation or a reversal that Apple retains. */
  listRefundNotifications(environment: AppStoreEnvironment): Promise<string[]>;
}

/** Reads every page of Get Notification History. */
async function fetchNotificationHistory(
  baseUrl: string,
  query: {notificationType: string; startDate: number; endDate: number},
  signBearerToken: () => Promise<string>,
): Promise<string[]> {
  const url = new URL('/inApps/v1/notifications/history', baseUrl);
  const signedPayloads: string[] = [];
  while (true) {
    const response = await fetchText(url.href, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await signBearerToken()}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(query),
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    const {notificationHistory, hasMore, paginationToken} =
      historyPageSchema.parse(JSON.parse(response));
    signedPayloads.push(
      ...notificationHistory.map(({signedPayload}) => signedPayload),
    );
    if (!hasMore || !paginationToken) {
      return signedPayloads;
    }
    url.searchParams.set('paginationToken', paginationToken);
  }
}

export function createAppStoreServerApi(
  config: Config,
  clock: Clock,
  baseUrls = APPLE_URLS,
): AppStoreServerApi | undefined {
  const {APP_STORE_PRIVATE_KEY: privateKey} = config;
  if (!privateKey) {
    return undefined;
  }
  const signBearerToken = () =>
    signAssertion(
      {alg: 'ES256', kid: config.APP_STORE_KEY_ID},
      {
        iss: config.APP_STORE_ISSUER_ID,
        aud: 'appstoreconnect-v1',
        bid: config.APPLE_BUNDLE_ID,
      },
      privateKey,
      clock,
    );
  return {
    async listRefundNotifications(environment) {
      const endDate = clock.getTime();
      const startDate =
        endDate - HISTORY_RETENTION_MS[environment] + START_DATE_MARGIN_MS;
      const histories = await Promise.all(
        REFUND_NOTIFICATION_TYPES.map(notificationType =>
          fetchNotificationHistory(
            baseUrls[environment],
            {notificationType, startDate, endDate},
            signBearerToken,
          ),
        ),
      );
      return histories.flat();
    },
  };
}
