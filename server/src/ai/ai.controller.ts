import {Body, Controller, Post} from '@nestjs/common';
import {
  type Account,
  type AiExtractionRequest,
  aiExtractionRequestSchema,
  type AiExtractionResponse,
  aiExtractionResponseSchema,
  MAX_AI_IMAGE_LENGTH,
  MAX_REQUEST_BYTES,
} from '@tallygoose/core/protocol';
import {CurrentAccount} from '../auth/decorators';
import {JsonResponse} from '../http/decorators';
import {BodyLimit} from '../http/httpAdapter';
import {AiService} from './ai.service';

@Controller('ai')
export class AiController {
  constructor(private readonly ai: AiService) {}

  @Post('extract')
  @BodyLimit(MAX_AI_IMAGE_LENGTH + MAX_REQUEST_BYTES)
  @JsonResponse(aiExtractionResponseSchema)
  extractDrafts(
    @CurrentAccount() account: Account,
    @Body({schema: aiExtractionRequestSchema}) request: AiExtractionRequest,
  ): Promise<AiExtractionResponse> {
    return this.ai.extractDrafts(account.id, request);
  }
}
