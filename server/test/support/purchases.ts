import type {Entitlement, ErrorResponse} from '@tallygoose/core/protocol';
import type {TestUser} from './testServer';

export async function hasEntitlement(user: TestUser): Promise<boolean> {
  return (await user.requestBody<Entitlement>('GET', '/entitlement')).isPro;
}

/** Resolves with the error code, if any, and the entitlement afterwards. */
export async function registerReceipt(user: TestUser, receipt: unknown) {
  const {body} = await user.sendRequest('POST', '/purchases', receipt);
  return {
    code: (body as Partial<ErrorResponse>).code,
    isPro: await hasEntitlement(user),
  };
}
