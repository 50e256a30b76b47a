import {Module} from '@nestjs/common';
import {PurchasesController} from './purchases.controller';
import {PurchasesRepository} from './purchases.repository';
import {PurchasesService} from './purchases.service';
import {VoidedPurchasePoller} from './voidedPurchasePoller';

@Module({
  controllers: [PurchasesController],
  providers: [PurchasesService, PurchasesRepository, VoidedPurchasePoller],
  exports: [PurchasesRepository],
})
export class PurchasesModule {}
