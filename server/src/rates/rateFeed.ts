/** Below the app's 8-second timeout, so that the stored rates still arrive when the feed hangs. */
const FEED_TIMEOUT_MS = 5_000;

export interface RateFeed {
  /** Resolves with the XML of the European Central Bank's daily reference rates. */
  fetchDailyFile(): Promise<string>;
}

export function createHttpRateFeed(url: string): RateFeed {
  return {
    async fetchDailyFile() {
      const response = await fetch(url, {
        signal: AbortSignal.timeout(FEED_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`rate feed responded with status ${response.status}`);
      }
      return response.text();
    },
  };
}
