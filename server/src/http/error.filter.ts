import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import {
  ApiError,
  type ErrorCode,
  type ErrorResponse,
} from '@tallygoose/core/protocol';
import type {FastifyReply} from 'fastify';

/** The codes of the client errors that the framework raises. */
const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  [HttpStatus.NOT_FOUND]: 'not_found',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'payload_too_large',
  [HttpStatus.UNSUPPORTED_MEDIA_TYPE]: 'invalid_content',
};

function toApiError(exception: unknown, bodyLimit: number): ApiError {
  if (exception instanceof ApiError) {
    return exception;
  }
  if (exception instanceof HttpException && exception.getStatus() < 500) {
    const code =
      ERROR_CODE_BY_STATUS[exception.getStatus()] ?? 'invalid_request';
    return new ApiError(
      code,
      code === 'payload_too_large'
        ? `body must have at most ${bodyLimit} bytes`
        : exception.message,
    );
  }
  return new ApiError('internal_error', 'internal error', {cause: exception});
}

export function sendError(reply: FastifyReply, error: ApiError): void {
  const {status, code, message, limit} = error;
  if (status >= 500) {
    reply.log.error({err: error.cause ?? error}, message);
  }
  reply
    .status(status)
    .type('application/json')
    .send({code, message, limit} satisfies ErrorResponse);
}

/** Gives every error the body `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    sendError(
      reply,
      toApiError(exception, reply.request.routeOptions.bodyLimit),
    );
  }
}
