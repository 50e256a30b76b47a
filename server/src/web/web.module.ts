import {Module} from '@nestjs/common';
import {InvitesModule} from '../invites/invites.module';
import {AppLinksController} from './appLinks.controller';
import {PagesController} from './pages.controller';

@Module({
  imports: [InvitesModule],
  controllers: [PagesController, AppLinksController],
})
export class WebModule {}
