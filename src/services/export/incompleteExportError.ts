import type {ReceiptFailure} from '../../types/export';

export class IncompleteExportError extends Error {
  readonly failures: ReceiptFailure[];

  constructor(failures: ReceiptFailure[], options?: ErrorOptions) {
    super(
      `Attachments of ${failures.length} expenses are unavailable`,
      options,
    );
    this.failures = failures;
  }
}
