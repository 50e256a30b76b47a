import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {StandardSchemaValidationPipe} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {ApiError, formatValidationError} from '@tallygoose/core/protocol';
import {AppModule} from './app.module';
import {UPLOAD_TYPES} from './attachments/attachments.controller';
import {Database} from './database/database';
import {runMigrations} from './database/migrate';
import {revokeRestoredTokens} from './database/revokeTokens';
import type {AppDependencies} from './dependencies.module';
import {ErrorFilter} from './http/error.filter';
import {createHttpAdapter} from './http/httpAdapter';
import {registerOpenApiRoute} from './http/openApi';
import {createNestLogger} from './logger';

/** Migrates the database and returns the application, which is not listening yet. */
export async function createApp(
  dependencies: AppDependencies,
): Promise<NestFastifyApplication> {
  const {config, logger} = dependencies;
  await runMigrations(config.DATABASE_URL, logger);

  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(dependencies),
    createHttpAdapter(config, logger),
    {logger: createNestLogger(logger), abortOnError: false},
  );
  await revokeRestoredTokens(app.get(Database), logger);
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: issues =>
        new ApiError('invalid_request', formatValidationError({issues})),
    }),
  );
  app.useBodyParser(UPLOAD_TYPES);
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    max: config.REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, {max}) =>
      new ApiError(
        'rate_limited',
        `at most ${max} requests per minute are allowed`,
      ),
  });
  registerOpenApiRoute(app);
  return app;
}
