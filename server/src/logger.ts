import type {LoggerService} from '@nestjs/common';
import {type DestinationStream, type Logger, pino} from 'pino';
import type {Config} from './config';

/** Omits an error's other properties, because those of a PostgreSQL error quote the row's content. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause:
      error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Writes one JSON object per line, to standard output by default. */
export function createLogger(
  level: Config['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}

/** The injection token of the pino `Logger`. */
export const LOGGER = Symbol('LOGGER');

/** Routes the framework's own messages to `logger`. Its startup messages have level `debug`. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: message => logger.debug(message),
    warn: message => logger.warn(message),
    error: message => logger.error(message),
  };
}
