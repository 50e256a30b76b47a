import {systemClock} from './clock';
import {parseConfig} from './config';
import {createApp} from './createApp';
import {createIntegrations} from './createIntegrations';
import {createLogger} from './logger';

const logger = createLogger('info');
try {
  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;
  const app = await createApp({
    config,
    integrations: createIntegrations(config, systemClock),
    clock: systemClock,
    logger,
  });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], {useProcessExit: true});
  await app.listen(config.PORT, config.HOST);
} catch (err) {
  logger.fatal({err}, 'startup failed');
  process.exit(1);
}
