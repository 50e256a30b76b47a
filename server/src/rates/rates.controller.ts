import {Controller, Get} from '@nestjs/common';
import {type RateSet, rateSetSchema} from '@tallygoose/core';
import {Public} from '../auth/decorators';
import {JsonResponse} from '../http/decorators';
import {RatesService} from './rates.service';

@Controller('rates')
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Get()
  @Public()
  @JsonResponse(rateSetSchema)
  getRateSet(): Promise<RateSet> {
    return this.rates.getRateSet();
  }
}
