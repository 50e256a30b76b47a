import type {SyncRecord} from '@tallygoose/core';
import {
  type LedgerPage,
  type LedgerPosition,
  type LedgerSyncRequest,
  PROTOCOL_VERSION,
  syncResponseSchema,
  waitResponseSchema,
} from '@tallygoose/core/protocol';

type LedgerEntry = Partial<LedgerSyncRequest> & {ledgerId: string};

/** A plain HTTP client of the server at `baseUrl`, which checks sync responses against their schemas. */
export function createTestClient(baseUrl: string, sessionToken?: string) {
  /** Sends a `Uint8Array` as bytes and any other body as JSON. A response that is not JSON has a `Buffer` body. */
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isBinary = body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(sessionToken && {authorization: `Bearer ${sessionToken}`}),
        ...(body !== undefined && {
          'content-type': isBinary
            ? 'application/octet-stream'
            : 'application/json',
        }),
        ...headers,
      },
      body: isBinary ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Rejects unless the request succeeds. */
  async function requestBody<Body>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Body> {
    const response = await sendRequest(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} responded with ${response.status} ${JSON.stringify(response.body)}`,
      );
    }
    return response.body as Body;
  }

  async function syncLedgers(...entries: LedgerEntry[]) {
    const ledgers = entries.map(entry => ({
      cursor: null,
      changes: [],
      ...entry,
    }));
    return syncResponseSchema.parse(
      await requestBody('POST', '/sync', {
        protocolVersion: PROTOCOL_VERSION,
        ledgers,
      }),
    );
  }

  async function syncLedger(
    ledgerId: string,
    entry?: Partial<LedgerSyncRequest>,
  ) {
    const {ledgers} = await syncLedgers({ledgerId, ...entry});
    return ledgers[0] as LedgerPage;
  }

  return {
    sendRequest,
    requestBody,
    syncLedgers,
    syncLedger,

    pushChanges: (ledgerId: string, ...changes: unknown[]) =>
      syncLedger(ledgerId, {changes}),

    async pullRecords(ledgerId: string): Promise<SyncRecord[]> {
      let page = await syncLedger(ledgerId);
      const records = [...page.records];
      while (page.hasMore) {
        page = await syncLedger(ledgerId, {cursor: page.cursor});
        records.push(...page.records);
      }
      return records;
    },

    async waitForChanges(...ledgers: LedgerPosition[]): Promise<boolean> {
      const response = await requestBody('POST', '/sync/wait', {
        protocolVersion: PROTOCOL_VERSION,
        ledgers: ledgers.map(({ledgerId, cursor}) => ({ledgerId, cursor})),
      });
      return waitResponseSchema.parse(response).hasChanges;
    },
  };
}
