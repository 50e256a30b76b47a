import {Controller, Get} from '@nestjs/common';
import {z} from 'zod';
import {Public} from '../auth/decorators';
import {Database} from '../database/database';
import {JsonResponse} from '../http/decorators';

const healthSchema = z.object({status: z.literal('ok')});

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @JsonResponse(healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.queryRows('SELECT 1');
    return {status: 'ok'};
  }
}
