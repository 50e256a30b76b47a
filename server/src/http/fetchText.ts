/** Requests `url` from an external service. Rejects on a status other than 2xx, and when the whole exchange exceeds `timeoutMs`. */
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
    // The path and the body are omitted, because they can hold tokens or the user's content.
    throw new Error(
      `${new URL(url).host} responded with status ${response.status}`,
    );
  }
  return text;
}
