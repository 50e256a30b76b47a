import {Body, Controller, Delete, Post} from '@nestjs/common';
import {
  type NonceResponse,
  nonceResponseSchema,
  type SessionRequest,
  sessionRequestSchema,
  type SessionResponse,
  sessionResponseSchema,
} from '@tallygoose/core/protocol';
import {EmptyResponse, JsonResponse} from '../http/decorators';
import {AuthService} from './auth.service';
import {Public, SessionToken} from './decorators';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('nonce')
  @Public()
  @JsonResponse(nonceResponseSchema)
  async createNonce(): Promise<NonceResponse> {
    return {nonce: await this.auth.createNonce()};
  }

  @Post('session')
  @Public()
  @JsonResponse(sessionResponseSchema)
  createSession(
    @Body({schema: sessionRequestSchema}) request: SessionRequest,
  ): Promise<SessionResponse> {
    return this.auth.createSession(request);
  }

  @Delete('session')
  @EmptyResponse()
  deleteSession(@SessionToken() sessionToken: string): Promise<void> {
    return this.auth.deleteSession(sessionToken);
  }
}
