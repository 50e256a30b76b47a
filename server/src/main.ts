import {systemClock} from './clock';
import {parseConfig} from './config';
import {createApp} from './createApp';
import {createLogger} from './logger';
import {createHttpRateFeed} from './rates/rateFeed';

const config = parseConfig(process.env);
const app = await createApp({
  config,
  integrations: {rateFeed: createHttpRateFeed(config.RATE_FEED_URL)},
  clock: systemClock,
  logger: createLogger(config.LOG_LEVEL),
});
app.enableShutdownHooks(['SIGINT', 'SIGTERM'], {useProcessExit: true});
await app.listen(config.PORT, config.HOST);
