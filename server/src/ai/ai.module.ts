import {Module} from '@nestjs/common';
import {PurchasesModule} from '../purchases/purchases.module';
import {AiController} from './ai.controller';
import {AiService} from './ai.service';

@Module({
  imports: [PurchasesModule],
  controllers: [AiController],
  providers: [AiService],
})
export class AiModule {}
