import {EventEmitter, once} from 'node:events';
import {setTimeout as delay} from 'node:timers/promises';
import {
  Inject,
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import type {Logger} from 'pino';
import {CONFIG, type Config} from '../config';
import {CONNECTION_TIMEOUT_MS} from '../database/database';
import {CHANGE_CHANNEL} from '../ledgers/changeChannel';
import {LOGGER} from '../logger';

const RECONNECT_DELAY_MS = 500;
const KEEPALIVE_DELAY_MS = 30_000;
const CONNECTED = Symbol('connected');

/** Relays the notifications of every instance to this one's subscribers, over one connection that it keeps open. */
@Injectable()
export class ChangeListener implements OnModuleInit, OnModuleDestroy {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private readonly shutdown = new AbortController();
  private listening?: Promise<void>;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /**
   * Calls `listener` when one of the ledgers or accounts `ids` may have changed: on its notification, and after
   * connecting, since notifications are lost while the connection is down. Returns the function that unsubscribes.
   */
  subscribe(ids: readonly string[], listener: () => void): () => void {
    const events = [CONNECTED, ...ids];
    events.forEach(event => this.emitter.on(event, listener));
    return () => events.forEach(event => this.emitter.off(event, listener));
  }

  onModuleInit(): void {
    this.listening = this.listenUntilShutdown();
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await this.listening;
  }

  private async listenUntilShutdown(): Promise<void> {
    const {signal} = this.shutdown;
    for (let delayMs = 0; !signal.aborted; delayMs = RECONNECT_DELAY_MS) {
      try {
        await delay(delayMs, undefined, {signal});
        await this.listenUntilDisconnected(signal);
      } catch (err) {
        if (!signal.aborted) {
          this.logger.warn({err}, 'change listener disconnected');
        }
      }
    }
  }

  private async listenUntilDisconnected(signal: AbortSignal): Promise<void> {
    const client = new pg.Client({
      connectionString: this.config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    });
    // A lost connection emits several errors. The first rejects the pending call below.
    client.on('error', () => {});
    client.on('notification', ({payload = ''}) => this.emitter.emit(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANGE_CHANNEL}`);
      this.emitter.emit(CONNECTED);
      await once(client, 'end', {signal});
    } finally {
      await client.end();
    }
  }
}
