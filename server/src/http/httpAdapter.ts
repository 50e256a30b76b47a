import {FastifyAdapter, RouteConfig} from '@nestjs/platform-fastify';
import {ApiError, MAX_REQUEST_BYTES} from '@tallygoose/core/protocol';
import {type FastifyServerOptions, LogController} from 'fastify';
import type {Logger} from 'pino';
import type {Config} from '../config';
import {sendError} from './error.filter';

declare module 'fastify' {
  interface FastifyContextConfig {
    bodyLimit?: number;
  }
}

/** Long enough to upload the largest attachment at 300 kbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;

/** Replaces the default body limit for one route. */
export const BodyLimit = (bodyLimit: number) => RouteConfig({bodyLimit});

export function createHttpAdapter(
  config: Config,
  logger: Logger,
): FastifyAdapter {
  const options: FastifyServerOptions = {
    loggerInstance: logger,
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: config.TRUSTED_PROXIES,
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (_error, _request, reply) =>
      sendError(reply, new ApiError('invalid_request', 'URL is malformed')),
  };
  const adapter = new FastifyAdapter(options);
  adapter
    .getInstance()
    .addHook('onRoute', route => {
      route.bodyLimit = route.config?.bodyLimit;
    })
    .addHook('onRequest', async (_request, reply) => {
      // A cached copy would outlive a revocation or a sign-out.
      reply.header('Cache-Control', 'no-store');
    })
    .addHook('onResponse', async (request, reply) => {
      // The route's pattern is logged instead of the URL, which can hold an invite token.
      request.log.info(
        {
          method: request.method,
          route: request.routeOptions.url,
          status: reply.statusCode,
          durationMs: Math.round(reply.elapsedTime),
        },
        'request completed',
      );
    });
  return adapter;
}
