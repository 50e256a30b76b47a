import {Controller, Get, Inject} from '@nestjs/common';
import {ApiError} from '@tallygoose/core/protocol';
import {Public} from '../auth/decorators';
import {CONFIG, type Config} from '../config';

/** The files by which iOS and Android verify that the app may open this host's invite links. */
@Controller('.well-known')
export class AppLinksController {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  @Get('apple-app-site-association')
  @Public()
  getAppleAssociation(): object {
    const {APPLE_TEAM_ID, APPLE_BUNDLE_ID} = this.config;
    if (!APPLE_TEAM_ID) {
      throw new ApiError('not_configured', 'iOS app links are not configured');
    }
    const appIDs = [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`];
    return {applinks: {details: [{appIDs, components: [{'/': '/invite/*'}]}]}};
  }

  @Get('assetlinks.json')
  @Public()
  getAndroidAssetLinks(): object {
    const {ANDROID_PACKAGE_NAME, ANDROID_CERTIFICATE_FINGERPRINTS} =
      this.config;
    if (!ANDROID_CERTIFICATE_FINGERPRINTS) {
      throw new ApiError(
        'not_configured',
        'Android app links are not configured',
      );
    }
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
    };
    return [{relation: ['delegate_permission/common.handle_all_urls'], target}];
  }
}
