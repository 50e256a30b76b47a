import {
  Body,
  Controller,
  Get,
  Put,
  Query,
  StreamableFile,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiOkResponse,
  ApiProduces,
} from '@nestjs/swagger';
import {attachmentSchema, LIMITS} from '@tallygoose/core';
import {
  type Account,
  ApiError,
  type AttachmentQuery,
  attachmentQuerySchema,
} from '@tallygoose/core/protocol';
import {CurrentAccount} from '../auth/decorators';
import {EmptyResponse, UuidParam} from '../http/decorators';
import {BodyLimit} from '../http/httpAdapter';
import {AttachmentsService} from './attachments.service';

const FILE_TYPES = attachmentSchema.shape.mimeType.options;
const BINARY_BODY = {schema: {type: 'string', format: 'binary'}} as const;

export const UPLOAD_TYPES = ['application/octet-stream', ...FILE_TYPES];

@Controller('attachments/:id')
export class AttachmentsController {
  constructor(private readonly attachments: AttachmentsService) {}

  @Put()
  @BodyLimit(LIMITS.attachmentBytes)
  @ApiConsumes(...UPLOAD_TYPES)
  @ApiBody(BINARY_BODY)
  @EmptyResponse()
  async uploadFile(
    @CurrentAccount() account: Account,
    @UuidParam('id') id: string,
    @Query({schema: attachmentQuerySchema}) {ledgerId}: AttachmentQuery,
    @Body() content: unknown,
  ): Promise<void> {
    if (!Buffer.isBuffer(content)) {
      throw new ApiError(
        'invalid_content',
        `Content-Type must be one of ${UPLOAD_TYPES.join(', ')}`,
      );
    }
    await this.attachments.uploadFile(account.id, {ledgerId, id}, content);
  }

  @Get()
  @ApiProduces(...FILE_TYPES)
  @ApiOkResponse(BINARY_BODY)
  async downloadFile(
    @CurrentAccount() account: Account,
    @UuidParam('id') id: string,
    @Query({schema: attachmentQuerySchema}) {ledgerId}: AttachmentQuery,
  ): Promise<StreamableFile> {
    const {mimeType, content} = await this.attachments.downloadFile(
      account.id,
      {ledgerId, id},
    );
    return new StreamableFile(content, {
      type: mimeType,
      disposition: 'attachment',
    });
  }
}
