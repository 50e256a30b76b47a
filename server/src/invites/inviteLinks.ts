import type {Config} from '../config';

export function getInviteLinks(
  {PUBLIC_URL, APP_LINK_PREFIX}: Config,
  token: string,
) {
  return {
    webUrl: `${PUBLIC_URL}/invite/${token}`,
    /** A web link to the page's own host would stay in the browser, so the landing page uses the app's scheme. */
    appUrl: `${APP_LINK_PREFIX}invite/${token}`,
  };
}
