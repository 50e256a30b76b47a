import {systemClock} from './clock';
import {parseConfig} from './config';
import {createIntegrations} from './createIntegrations';
import type {AppDependencies} from './dependencies.module';
import {createLogger} from './logger';

/** Calls `entryPoint` with the production dependencies. After a failure, logs `failureMessage` and exits with 1. */
export async function runEntryPoint(
  failureMessage: string,
  entryPoint: (dependencies: AppDependencies) => Promise<void>,
): Promise<void> {
  const logger = createLogger('info');
  try {
    const config = parseConfig(process.env);
    logger.level = config.LOG_LEVEL;
    await entryPoint({
      config,
      integrations: createIntegrations(config, systemClock),
      clock: systemClock,
      logger,
    });
  } catch (err) {
    // At LOG_LEVEL `silent`, the process would otherwise exit without stating the cause.
    logger.level = 'fatal';
    logger.fatal({err}, failureMessage);
    process.exit(1);
  }
}
