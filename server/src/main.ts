import {createApp} from './createApp';
import {runEntryPoint} from './runEntryPoint';

await runEntryPoint('startup failed', async dependencies => {
  const app = await createApp(dependencies);
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], {useProcessExit: true});
  await app.listen(dependencies.config.PORT, dependencies.config.HOST);
});
