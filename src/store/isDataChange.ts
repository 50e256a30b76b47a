import {isFulfilled, type UnknownAction} from '@reduxjs/toolkit';
import {localApi} from './localApi';

const isMutationResult = (action: UnknownAction) =>
  isFulfilled(action) &&
  (action.meta.arg as {type?: string} | undefined)?.type === 'mutation';

/** Every write to the database ends in such an action. */
export function isDataChange(action: UnknownAction): boolean {
  return isMutationResult(action) || localApi.util.invalidateTags.match(action);
}
