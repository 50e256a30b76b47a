import {Inject, Injectable} from '@nestjs/common';
import {getLocalDate, toInstant} from '@tallygoose/core';
import {
  type AiExtractionRequest,
  type AiExtractionResponse,
  ApiError,
} from '@tallygoose/core/protocol';
import {Clock} from '../clock';
import {CONFIG, type Config} from '../config';
import {Integrations, requireIntegration} from '../integrations';
import {PurchasesRepository} from '../purchases/purchases.repository';
import {buildCompletionRequest} from './buildCompletionRequest';
import {parseCompletion} from './parseCompletion';

/** Relays one extraction to the AI endpoint. Only the count of requests is stored; no content is stored or logged. */
@Injectable()
export class AiService {
  constructor(
    private readonly purchases: PurchasesRepository,
    private readonly integrations: Integrations,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async extractDrafts(
    accountId: string,
    request: AiExtractionRequest,
  ): Promise<AiExtractionResponse> {
    const endpoint = requireIntegration(this.integrations, 'aiEndpoint');
    await this.consumeQuota(accountId);
    const completion = await endpoint
      .requestCompletion(buildCompletionRequest(request))
      .catch(cause => {
        throw new ApiError('ai_failed', 'AI endpoint failed or timed out', {
          cause,
        });
      });
    const response = parseCompletion(completion, request);
    if (!response) {
      throw new ApiError('ai_failed', 'AI endpoint gave no valid answer');
    }
    return response;
  }

  /** A failed request counts too, because the operator may be billed for it. */
  private async consumeQuota(accountId: string): Promise<void> {
    const purchase = await this.purchases.findValidPurchase(accountId);
    if (!purchase) {
      throw new ApiError('pro_required', 'account has no valid purchase');
    }
    const utcDate = getLocalDate(toInstant(this.clock.getTime()), 0);
    const maxCount = this.config.AI_REQUESTS_PER_DAY;
    if (!(await this.purchases.incrementAiUsage(purchase, utcDate, maxCount))) {
      throw new ApiError(
        'ai_limit',
        `at most ${maxCount} AI requests per UTC day are allowed`,
      );
    }
  }
}
