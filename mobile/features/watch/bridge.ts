import { focusManager, onlineManager } from '@tanstack/react-query';

import { loadRounds } from '@/features/rounds';
import { loadSettings, useSettings } from '@/features/settings';
import { getConnection, selectUserId } from '@/lib/api';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/lib/services';

import { createLinkContext } from './link-context';
import { createPublisher, type Publish } from './publisher';
import { createSerialTask } from './serial-task';
import { UserLink } from './user-link';

const RELAY_CHECK_INTERVAL_MS = 15_000;

/** Connects the watch to whoever is signed in. It uses no React, so it runs with the app closed. */
export class WatchBridge {
  private readonly publish: Publish;
  private readonly updateLink: () => Promise<void>;
  private current: { userId: string; link: UserLink } | null = null;
  private isRelayRunning = false;

  constructor(private readonly services: Services) {
    this.publish = createPublisher(services.watchTransport);
    this.updateLink = createSerialTask(() => this.followUser(), services.crashReporter.recordError);
  }

  /** Follows the watch and the session until the returned function is called. */
  start(): () => void {
    const synchronize = () =>
      void this.synchronize().catch(this.services.crashReporter.recordError);
    const cleanups = [
      this.services.watchTransport.subscribe(synchronize),
      getConnection(this.services).session.subscribe(synchronize),
      onlineManager.subscribe(synchronize),
      focusManager.subscribe(synchronize),
    ];
    synchronize();
    return () => {
      cleanups.forEach((cleanup) => cleanup());
      this.closeLink();
    };
  }

  /** The task that each message from the watch starts. Timers run only until it resolves. */
  async runSyncTask(): Promise<void> {
    await this.synchronize();
    if (!this.isRelayRunning) await this.current?.link.flushRequests();
  }

  /** The task of the foreground service, which keeps timers and the pin socket running. */
  async runRelayTask(): Promise<void> {
    this.isRelayRunning = true;
    try {
      while (await this.current?.link.needsRelay()) {
        await new Promise((resolve) => setTimeout(resolve, RELAY_CHECK_INTERVAL_MS));
      }
    } finally {
      this.isRelayRunning = false;
    }
  }

  private async synchronize(): Promise<void> {
    await this.updateLink();
    await this.current?.link.synchronize();
  }

  private async startRelay(): Promise<void> {
    if (this.isRelayRunning) return;
    // Without screens, nothing has applied the chosen language.
    const { language } = useSettings.getState();
    const t = i18n.getFixedT(language === 'system' ? i18n.language : language, 'watch');
    await this.services.watchTransport.startRelay(t('relay.title'), t('relay.body'));
  }

  private async followUser(): Promise<void> {
    const status = await this.services.watchTransport.getStatus();
    if (status !== 'connected' && status !== 'disconnected') return this.closeLink();
    if (!useSettings.persist.hasHydrated()) await loadSettings();
    await loadRounds(this.services);
    const { session } = getConnection(this.services);
    const userId = selectUserId(session.getState());
    if (userId === this.current?.userId) return;
    this.closeLink();
    if (!userId) {
      await this.publish('round', null);
      return this.publish('status', { isSignedIn: false, hasPass: false, activeRound: null });
    }
    // A step that was under way at sign-out must not publish that user's round afterwards.
    const publishForUser: Publish = async (topic, body) => {
      if (selectUserId(session.getState()) === userId) await this.publish(topic, body);
    };
    const context = createLinkContext(this.services, userId, publishForUser);
    this.current = { userId, link: new UserLink(context, () => this.startRelay()) };
  }

  private closeLink(): void {
    this.current?.link.close();
    this.current = null;
  }
}
