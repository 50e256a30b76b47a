/** Requests `url` from an outside party. Rejects on a status other than 2xx, and when the whole exchange exceeds `timeoutMs`. */
export async function fetchText(
  url: string,
  {timeoutMs, ...init}: RequestInit & {timeoutMs: number},
): Promise<string> {
  const response = await fetch(url, {
    ...init,
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new UpstreamStatusError(new URL(url).host, response.status);
  }
  return text;
}

/** Omits the path and the body, which can hold tokens or the user's content. */
export class UpstreamStatusError extends Error {
  constructor(
    host: string,
    readonly status: number,
  ) {
    super(`${host} responded with status ${status}`);
  }
}
