import {Body, Controller, Get, Post} from '@nestjs/common';
import {
  type Account,
  type Entitlement,
  entitlementSchema,
  type PurchaseReceipt,
  purchaseReceiptSchema,
} from '@tallygoose/core/protocol';
import {z} from 'zod';
import {CurrentAccount, Public} from '../auth/decorators';
import {EmptyResponse, JsonResponse} from '../http/decorators';
import {PurchasesService} from './purchases.service';

const notificationBodySchema = z.object({signedPayload: z.string()});

type NotificationBody = z.infer<typeof notificationBodySchema>;

@Controller()
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Post('purchases')
  @JsonResponse(entitlementSchema)
  registerPurchase(
    @CurrentAccount() account: Account,
    @Body({schema: purchaseReceiptSchema}) receipt: PurchaseReceipt,
  ): Promise<Entitlement> {
    return this.purchases.registerPurchase(account.id, receipt);
  }

  @Get('entitlement')
  @JsonResponse(entitlementSchema)
  getEntitlement(@CurrentAccount() account: Account): Promise<Entitlement> {
    return this.purchases.getEntitlement(account.id);
  }

  /** Apple's signature authenticates the request. */
  @Post('app-store/notifications')
  @Public()
  @EmptyResponse()
  applyAppStoreNotification(
    @Body({schema: notificationBodySchema}) {signedPayload}: NotificationBody,
  ): Promise<void> {
    return this.purchases.applyAppStoreNotification(signedPayload);
  }
}
