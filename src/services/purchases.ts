import {UserError} from '../utils/userError';

/** Reports a rejected call of `Billing` to the user. */
export function callStore<Result>(storeCall: Promise<Result>): Promise<Result> {
  return storeCall.catch(() => {
    throw new UserError('pro.storeUnreachable');
  });
}
