type ImportFailure =
  | 'unreadable'
  | 'corrupt'
  | 'unsupported'
  | 'encrypted'
  | 'tooManyBytes'
  | 'tooManyPixels'
  | 'tooManyPages';

/** A fault of the file itself. Faults of the device, such as full storage, remain ordinary errors. */
export class ImportError extends Error {
  readonly failure: ImportFailure;
  /** The exceeded limit of a `tooMany` failure, in bytes, pixels or pages. */
  readonly limit: number | undefined;

  constructor(
    failure: ImportFailure,
    message: string,
    {limit, cause}: {limit?: number; cause?: unknown} = {},
  ) {
    super(message, {cause});
    this.failure = failure;
    this.limit = limit;
  }
}

export function assertWithinLimit(
  failure: ImportFailure,
  count: number,
  limit: number,
): void {
  if (count > limit) {
    throw new ImportError(
      failure,
      `${failure}: count must be at most ${limit}, got ${count}`,
      {limit},
    );
  }
}

/** Returns a rejection handler that reports the error of a platform call as `failure`. */
export function createFailureHandler(failure: ImportFailure) {
  return (cause: unknown): never => {
    throw new ImportError(failure, `file is ${failure}: ${cause}`, {cause});
  };
}
