import {Controller, Get} from '@nestjs/common';
import {Database} from '../database/database';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  async getHealth(): Promise<{status: 'ok'}> {
    await this.database.queryRows('SELECT 1');
    return {status: 'ok'};
  }
}
