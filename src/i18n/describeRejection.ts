import type {TFunction} from 'i18next';
import type {ImportRejection} from '../types/attachment';
import {isolateRightToLeftText} from '../utils/isolateRightToLeftText';

const LIMIT_UNITS: Partial<Record<ImportRejection['failure'], number>> = {
  tooManyBytes: 1024 * 1024,
  tooManyPixels: 1_000_000,
};

/** Returns one sentence that names the file and the cause. */
export function describeRejection(
  t: TFunction,
  {fileName, failure, limit = 0}: ImportRejection,
): string {
  return t(`attachments.failures.${failure}`, {
    fileName: isolateRightToLeftText(fileName) || t('attachments.unnamedFile'),
    limit: limit / (LIMIT_UNITS[failure] ?? 1),
  });
}
