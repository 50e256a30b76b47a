import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import {ApiError} from '@tallygoose/core/protocol';
import {type AppDependencies, AppModule} from './app.module';
import {runMigrations} from './database/migrate';
import {ErrorFilter} from './http/error.filter';
import {createHttpAdapter} from './http/httpAdapter';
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
  app.useGlobalFilters(new ErrorFilter());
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
  return app;
}
