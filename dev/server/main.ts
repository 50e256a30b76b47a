/** The server's development entry: the production application with stand-ins for the external services. */
import path from 'node:path';
import {systemClock} from '../../server/src/clock';
import {parseConfig} from '../../server/src/config';
import {createApp} from '../../server/src/createApp';
import {createLogger} from '../../server/src/logger';
import {loadCertificateChain} from './certificateChain';
import {registerDevRoutes} from './devRoutes';
import {createFakeIntegrations} from './fakeIntegrations';
import {
  createDatabaseIfMissing,
  formatConnectionHelp,
  getDevDatabaseUrl,
} from './postgres';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

async function startDevServer(): Promise<void> {
  try {
    await createDatabaseIfMissing(getDevDatabaseUrl());
  } catch (error) {
    console.error(
      `${formatConnectionHelp(error)}\nUntil then, the app runs offline.`,
    );
    return;
  }
  const port = process.env.PORT || '3000';
  const config = parseConfig({
    PUBLIC_URL: `http://localhost:${port}`,
    // A different origin from localhost, so an invite opens the second device.
    APP_LINK_PREFIX: `http://127.0.0.1:${process.env.WEB_PORT || 8081}/`,
    LOG_LEVEL: 'warn',
    DATABASE_POOL_SIZE: '5',
    REQUESTS_PER_MINUTE: '1000000',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
  });
  const integrations = await createFakeIntegrations(
    systemClock,
    await loadCertificateChain(
      path.join(import.meta.dirname, 'storeChain.json'),
    ),
  );
  const app = await createApp({
    config,
    integrations,
    clock: systemClock,
    logger: createLogger(config.LOG_LEVEL),
  });
  app.enableCors({
    origin: LOCAL_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 3600,
  });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], {useProcessExit: true});
  await app.init();
  registerDevRoutes(app.getHttpAdapter().getInstance(), integrations);
  await app.listen(config.PORT, '127.0.0.1');
  console.log(`API listening on ${await app.getUrl()}`);
}

startDevServer();
