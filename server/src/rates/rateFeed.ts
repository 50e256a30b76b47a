import {fetchText} from '../http/fetchText';

/** Below the app's 8-second timeout, so that the stored rates still arrive when the feed hangs. */
const FEED_TIMEOUT_MS = 5_000;

export interface RateFeed {
  /** Resolves with the XML of the European Central Bank's daily reference rates. */
  fetchDailyFile(): Promise<string>;
}

export function createHttpRateFeed(url: string): RateFeed {
  return {fetchDailyFile: () => fetchText(url, {timeoutMs: FEED_TIMEOUT_MS})};
}
