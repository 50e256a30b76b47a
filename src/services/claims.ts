import type {RecordKey, ReimbursementStatus} from '@tallygoose/core';
import {listClaimKeys, writeClaimDetails} from '../database/claimRepository';
import {
  CLAIM_TEXT_LIMITS,
  type ClaimDetails,
  type ClaimSelection,
  type ClaimTextField,
} from '../types/claim';
import {changeExpenseStatus} from './expenses';
import type {ServiceContext} from './serviceContext';
import {validateText} from './validation';

/** Returns the keys of the changed expenses. */
export async function changeClaimStatus(
  context: ServiceContext,
  {selection, status}: {selection: ClaimSelection; status: ReimbursementStatus},
): Promise<RecordKey[]> {
  return changeExpenseStatus(context, {
    keys: await listClaimKeys(context.database, selection),
    expectedStatus: selection.filter.status,
    status,
  });
}

export function saveClaimDetails(
  {database}: ServiceContext,
  details: ClaimDetails,
): Promise<void> {
  const validateField = (field: ClaimTextField) =>
    validateText(details[field], CLAIM_TEXT_LIMITS[field]);
  return database.runTransaction(transaction =>
    writeClaimDetails(transaction, {
      claimant: validateField('claimant'),
      department: validateField('department'),
      purpose: validateField('purpose'),
      locale: details.locale,
    }),
  );
}
