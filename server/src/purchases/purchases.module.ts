import {Module} from '@nestjs/common';
import {PurchasesController} from './purchases.controller';
import {PurchasesRepository} from './purchases.repository';
import {PurchasesService} from './purchases.service';
import {RefundPoller} from './refundPoller';

@Module({
  controllers: [PurchasesController],
  providers: [PurchasesService, PurchasesRepository, RefundPoller],
  exports: [PurchasesRepository],
})
export class PurchasesModule {}
