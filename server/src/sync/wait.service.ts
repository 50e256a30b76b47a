import {Injectable, type OnModuleDestroy} from '@nestjs/common';
import {
  type LedgerPosition,
  LONG_POLL_TIMEOUT_MS,
  type WaitResponse,
} from '@tallygoose/core/protocol';
import {
  concatMap,
  filter,
  firstValueFrom,
  merge,
  Observable,
  ReplaySubject,
  takeUntil,
  timer,
} from 'rxjs';
import {Clock} from '../clock';
import {ChangeListener} from './changeListener';
import {SyncService} from './sync.service';

/** The long poll. A waiting request holds no database connection. */
@Injectable()
export class WaitService implements OnModuleDestroy {
  private readonly shutdown = new ReplaySubject<void>(1);

  constructor(
    private readonly listener: ChangeListener,
    private readonly sync: SyncService,
    private readonly clock: Clock,
  ) {}

  /** Resolves once there are changes, or without any on timeout, shutdown or `disconnection`. */
  async waitForChanges(
    userId: string,
    positions: readonly LedgerPosition[],
    disconnection: Observable<unknown>,
  ): Promise<WaitResponse> {
    const ids = [userId, ...positions.map(({ledgerId}) => ledgerId)];
    const checkRequests = new Observable<void>(subscriber => {
      // Subscribing precedes the first check, so that no commit falls between them.
      const unsubscribe = this.listener.subscribe(ids, () => subscriber.next());
      subscriber.next();
      return unsubscribe;
    });
    const hasChanges = await firstValueFrom(
      checkRequests.pipe(
        concatMap(() => this.sync.hasChanges(userId, positions)),
        filter(Boolean),
        takeUntil(
          merge(timer(LONG_POLL_TIMEOUT_MS), this.shutdown, disconnection),
        ),
      ),
      {defaultValue: false},
    );
    return {hasChanges, serverTime: this.clock.getTime()};
  }

  onModuleDestroy(): void {
    this.shutdown.next();
  }
}
