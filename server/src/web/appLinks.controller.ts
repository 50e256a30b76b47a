import {Controller, Get, Inject} from '@nestjs/common';
import {Public} from '../auth/decorators';
import {CONFIG, type Config} from '../config';
import {requireIntegration} from '../integrations';

/** The files by which iOS and Android verify that the app may open this host's invite links. */
@Controller('.well-known')
export class AppLinksController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  @Public()
  getAppleAssociation(): object {
    const teamId = requireIntegration(this.config, 'APPLE_TEAM_ID');
    const appIDs = [`${teamId}.${this.config.APPLE_BUNDLE_ID}`];
    return {applinks: {details: [{appIDs, components: [{'/': '/invite/*'}]}]}};
  }

  @Get('assetlinks.json')
  @Public()
  getAndroidAssetLinks(): object {
    const target = {
      namespace: 'android_app',
      package_name: this.config.ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: requireIntegration(
        this.config,
        'ANDROID_CERTIFICATE_FINGERPRINTS',
      ),
    };
    return [{relation: ['delegate_permission/common.handle_all_urls'], target}];
  }
}
