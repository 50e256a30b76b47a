import {Injectable} from '@nestjs/common';
import {
  ApiError,
  type Entitlement,
  formatValidationError,
  type PurchaseReceipt,
} from '@tallygoose/core/protocol';
import {ZodError} from 'zod';
import {Integrations, requireIntegration} from '../integrations';
import {
  verifyAppStoreNotification,
  verifyAppStoreTransaction,
} from './appStore';
import {verifyPlayPurchase} from './playStore';
import {PurchasesRepository} from './purchases.repository';
import type {PurchaseStatus} from './purchaseStatus';

/** Verification makes no request, so an error other than `ApiError` means an invalid receipt. */
function throwReceiptError(error: Error): never {
  throw error instanceof ApiError
    ? error
    : new ApiError(
        'invalid_receipt',
        error instanceof ZodError
          ? formatValidationError(error)
          : error.message,
      );
}

@Injectable()
export class PurchasesService {
  constructor(
    private readonly purchases: PurchasesRepository,
    private readonly integrations: Integrations,
  ) {}

  /** Verifies the receipt and binds its purchase to the account. Idempotent. */
  async registerPurchase(
    accountId: string,
    receipt: PurchaseReceipt,
  ): Promise<Entitlement> {
    const status = await this.verifyReceipt(receipt).catch(throwReceiptError);
    await this.purchases.saveStatuses([status]);
    const purchase = await this.purchases.bindPurchase(status, accountId);
    if (purchase?.isRefunded) {
      throw new ApiError('purchase_refunded', 'purchase was refunded');
    }
    if (purchase?.accountId !== accountId) {
      throw new ApiError(
        'receipt_in_use',
        'purchase is bound to another account',
      );
    }
    return {isPro: true};
  }

  async getEntitlement(accountId: string): Promise<Entitlement> {
    const purchase = await this.purchases.findValidPurchase(accountId);
    return {isPro: purchase !== undefined};
  }

  async applyAppStoreNotification(signedPayload: string): Promise<void> {
    const appStore = requireIntegration(this.integrations, 'appStore');
    const status = await verifyAppStoreNotification(
      appStore,
      signedPayload,
    ).catch(throwReceiptError);
    if (status) {
      await this.purchases.saveStatuses([status]);
    }
  }

  private async verifyReceipt(
    receipt: PurchaseReceipt,
  ): Promise<PurchaseStatus> {
    return receipt.store === 'apple'
      ? verifyAppStoreTransaction(
          requireIntegration(this.integrations, 'appStore'),
          receipt.signedTransaction,
        )
      : verifyPlayPurchase(
          requireIntegration(this.integrations, 'playStore'),
          receipt,
        );
  }
}
