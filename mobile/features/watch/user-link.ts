import { refreshCoursePins, watchCoursePins, type CoursePins } from '@/features/pins';
import { flushRoundWrites, getActiveRound, subscribeToRounds } from '@/features/rounds';
import { useSettings } from '@/features/settings';
import { ApiError } from '@/lib/api';

import { findOffer } from './course-offer';
import type { LinkContext } from './link-context';
import { selectMessages, type WatchMessages, type WatchRequest } from './protocol';
import { publishRound, publishStatus, publishTerrain } from './round-messages';
import { admitWatchToNewRound, findWatchRound, startWatchRound } from './round-start';
import { createSerialTask } from './serial-task';
import { storeShots } from './shots';

/** The Data Layer delivers late after a disconnection. A late Start must not use a day pass. */
const MAX_REQUEST_AGE_MS = 40_000;
const MAX_HEARTBEAT_AGE_MS = 30 * 60_000;

/**
 * The link to the watch for one signed-in user. Each concern is its own serial task, so that a
 * request waiting on a weak signal never delays shots or pins.
 */
export class UserLink {
  private readonly handledRequestIds = new Set<string>();
  private readonly publishedTerrainKeys = new Set<string>();
  private pinSubscription: { courseId: string; stop: () => void } | null = null;
  private isClosed = false;
  private readonly cleanups: (() => void)[];

  private readonly syncShots = this.createTask(async () => {
    const queues = await this.readMessages('shots');
    await storeShots(
      this.context,
      queues.flatMap(({ shots }) => shots),
    );
  });

  private readonly syncOffer = this.createTask(async () => {
    for (const { id, position } of this.takeNewRequests(await this.readMessages('courseRequest'))) {
      const offer = position && (await findOffer(this.context.services, position));
      if (offer) await this.context.publish('offer', { requestId: id, ...offer });
      await this.context.passStore.refresh();
    }
  });

  private readonly syncRound = this.createTask(async () => {
    for (const request of this.takeNewRequests(await this.readMessages('startRequest'))) {
      await this.answerStartRequest(request);
    }
    if (!(await findWatchRound(this.context))) await admitWatchToNewRound(this.context);
    const round = await findWatchRound(this.context);
    this.followPins(round?.courseId ?? null);
    if (await this.needsRelay()) await this.startRelay();
    await publishRound(this.context, round);
    await publishStatus(this.context);
    void this.syncTerrain();
    void this.syncPasses();
  });

  private readonly syncTerrain = this.createTask(async () => {
    const round = await findWatchRound(this.context);
    if (round) await publishTerrain(this.context, round, this.publishedTerrainKeys);
  });

  private readonly syncPasses = this.createTask(() => this.context.passStore.sendCoveredRounds());

  constructor(
    private readonly context: LinkContext,
    private readonly startRelay: () => Promise<void>,
  ) {
    let lastRound = getActiveRound();
    this.cleanups = [
      useSettings.subscribe(this.syncRound),
      context.passStore.state.subscribe(this.syncRound),
      subscribeToRounds(() => {
        const round = getActiveRound();
        const hasChanged = round?.id !== lastRound?.id || round?.holes !== lastRound?.holes;
        lastRound = round;
        void (hasChanged ? this.syncRound() : this.syncPasses());
      }),
    ];
  }

  /** Answers the watch's messages and brings the watch up to date. Never rejects. */
  async synchronize(): Promise<void> {
    await Promise.all([this.syncShots(), this.syncOffer(), this.syncRound()]);
  }

  /** Completes the server requests that timers would otherwise start or retry. */
  async flushRequests(): Promise<void> {
    const courseId = this.pinSubscription?.courseId;
    await Promise.all([
      courseId && refreshCoursePins(this.context.services, courseId),
      flushRoundWrites(),
      this.syncPasses(),
      this.syncTerrain(),
    ]);
  }

  /**
   * True while the watch shows the active round, and also before its first heartbeat: Android
   * allows the relay to start while the golfer still holds the phone, but rarely afterwards.
   */
  async needsRelay(): Promise<boolean> {
    const round = await findWatchRound(this.context);
    if (!round) return false;
    const start = { roundId: round.id, sentAtMs: Date.parse(round.startedAt) };
    const latest = (await this.readMessages('heartbeat')).reduce(
      (newest, heartbeat) => (heartbeat.sentAtMs > newest.sentAtMs ? heartbeat : newest),
      start,
    );
    return latest.roundId === round.id && Date.now() - latest.sentAtMs < MAX_HEARTBEAT_AGE_MS;
  }

  close(): void {
    this.isClosed = true;
    this.cleanups.forEach((cleanup) => cleanup());
    this.followPins(null);
  }

  private createTask(task: () => Promise<void>): () => Promise<void> {
    const runTask = async () => {
      await this.context.passStore.loaded;
      if (!this.isClosed) await task();
    };
    return createSerialTask(runTask, (error) => this.reportError(error));
  }

  /** A failed request is repeated at the next heartbeat or change. */
  private reportError(error: unknown): void {
    if (this.isClosed || error instanceof ApiError) return;
    this.context.services.crashReporter.recordError(error);
  }

  private async readMessages<Topic extends keyof WatchMessages>(topic: Topic) {
    return selectMessages(await this.context.services.watchTransport.readMessages(), topic);
  }

  private takeNewRequests<Request extends WatchRequest>(requests: Request[]): Request[] {
    const newRequests = requests.filter(
      ({ id, sentAtMs }) =>
        !this.handledRequestIds.has(id) && Date.now() - sentAtMs <= MAX_REQUEST_AGE_MS,
    );
    newRequests.forEach(({ id }) => this.handledRequestIds.add(id));
    return newRequests;
  }

  private async answerStartRequest(request: WatchMessages['startRequest']): Promise<void> {
    const failure = await startWatchRound(this.context, request).catch((error: unknown) => {
      this.reportError(error);
      return 'phoneError' as const;
    });
    await this.context.publish('startResult', { requestId: request.id, failure });
  }

  private followPins(courseId: string | null): void {
    if (courseId === (this.pinSubscription?.courseId ?? null)) return;
    this.pinSubscription?.stop();
    this.pinSubscription = null;
    if (!courseId || this.isClosed) return;
    const stop = watchCoursePins(this.context.services, courseId, (pins) => this.publishPins(pins));
    this.pinSubscription = { courseId, stop };
  }

  private publishPins({ pins, serverTimeMs, status, updatedAtMs }: CoursePins): void {
    // Before the first response, the empty list would replace the pins that the watch has.
    if (updatedAtMs === null) return;
    const clockOffsetMs = Math.ceil(serverTimeMs - Date.now());
    const staleSinceMs = status === 'offline' ? updatedAtMs : null;
    this.context
      .publish('pins', { pins, clockOffsetMs, staleSinceMs })
      .catch((error) => this.reportError(error));
  }
}
