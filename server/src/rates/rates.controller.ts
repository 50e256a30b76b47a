import {Controller, Get} from '@nestjs/common';
import type {RateSet} from '@tallygoose/core';
import {RatesService} from './rates.service';

@Controller('rates')
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Get()
  getRateSet(): Promise<RateSet> {
    return this.rates.getRateSet();
  }
}
