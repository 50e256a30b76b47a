import {Module} from '@nestjs/common';
import {APP_GUARD} from '@nestjs/core';
import {AccountsModule} from '../accounts/accounts.module';
import {AuthController} from './auth.controller';
import {AuthRepository} from './auth.repository';
import {AuthService} from './auth.service';
import {SessionGuard} from './session.guard';

@Module({
  imports: [AccountsModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    AuthRepository,
    {provide: APP_GUARD, useClass: SessionGuard},
  ],
})
export class AuthModule {}
