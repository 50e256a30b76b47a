import type {KeyObject} from 'node:crypto';
import {z} from 'zod';
import type {Clock} from '../clock';
import {fetchText} from '../http/fetchText';
import {signAssertion} from '../http/signAssertion';

const GOOGLE_URLS = {
  tokenUrl: 'https://oauth2.googleapis.com/token',
  apiUrl: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
};
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;

interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
}

const tokenResponseSchema = z.object({access_token: z.string()});

const voidedPurchasesSchema = z.object({
  voidedPurchases: z.array(z.object({purchaseToken: z.string()})).default([]),
  tokenPagination: z.object({nextPageToken: z.string().optional()}).optional(),
});

async function fetchAccessToken(
  {email, privateKey}: ServiceAccount,
  clock: Clock,
  tokenUrl: string,
): Promise<string> {
  const assertion = await signAssertion(
    {alg: 'RS256'},
    {iss: email, aud: tokenUrl, scope: SCOPE},
    privateKey,
    clock,
  );
  const response = await fetchText(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  return tokenResponseSchema.parse(JSON.parse(response)).access_token;
}

/** Reads every page of `purchases.voidedpurchases.list`, whose default range is the last 30 days. */
export async function fetchVoidedPurchaseTokens(
  packageName: string,
  serviceAccount: ServiceAccount,
  clock: Clock,
  {tokenUrl, apiUrl} = GOOGLE_URLS,
): Promise<string[]> {
  const accessToken = await fetchAccessToken(serviceAccount, clock, tokenUrl);
  const url = new URL(
    `${apiUrl}/applications/${packageName}/purchases/voidedpurchases`,
  );
  const purchaseTokens: string[] = [];
  while (true) {
    const response = await fetchText(url.href, {
      headers: {Authorization: `Bearer ${accessToken}`},
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    const {voidedPurchases, tokenPagination} = voidedPurchasesSchema.parse(
      JSON.parse(response),
    );
    purchaseTokens.push(
      ...voidedPurchases.map(({purchaseToken}) => purchaseToken),
    );
    if (!tokenPagination?.nextPageToken) {
      return purchaseTokens;
    }
    url.searchParams.set('token', tokenPagination.nextPageToken);
  }
}
