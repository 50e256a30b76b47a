/** The operator's commands. docs/server.md describes each. */
import {NestFactory} from '@nestjs/core';
import {AdminModule} from './admin/admin.module';
import {AdminService} from './admin/admin.service';
import {parseCommand} from './admin/parseCommand';
import {runMigrations} from './database/migrate';
import {createNestLogger} from './logger';
import {runEntryPoint} from './runEntryPoint';

await runEntryPoint('command failed', async dependencies => {
  const {config, logger} = dependencies;
  const runCommand = parseCommand(process.argv.slice(2), process.stdin);
  await runMigrations(config.DATABASE_URL, logger);
  const context = await NestFactory.createApplicationContext(
    AdminModule.forRoot(dependencies),
    {logger: createNestLogger(logger), abortOnError: false},
  );
  await runCommand(context.get(AdminService));
  await context.close();
});
