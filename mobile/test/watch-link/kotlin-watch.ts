import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Position } from '@/lib/golf/types';

import type { FakeWatchTransport } from '../fake-watch-transport';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
/** Written by watch/check.sh. */
const JAVA_ARGUMENT_FILE = 'watch/core/build/check/java-arguments';
const MAIN_CLASS = 'com.pinward.watch.harness.StdioWatchKt';
const TICK_INTERVAL_MS = 200;

interface Message {
  title: string;
  body: string;
}

/** The fields of the core's `Screen` that the tests read. */
interface Screen {
  name: string;
  warnings?: string[];
  lastPinUpdate?: object | null;
  queuedShotCount?: number;
  distances?: { target: number; adjustedTarget: number | null } | null;
}

type WatchEvent =
  | { event: 'screen'; name: string; screen: object; message: Message | null }
  | { event: 'publish'; topic: string; payload: string };

/** The compiled watch core in a JVM process, with `transport` in place of the Data Layer. */
export class KotlinWatch {
  screen: Screen = { name: 'NotLaunched' };
  /** The English text that the watch shows in place of Start. */
  message: Message | null = null;

  private readonly stateDirectory = mkdtempSync(path.join(tmpdir(), 'pinward-watch-'));
  private child: ChildProcessWithoutNullStreams | null = null;
  private stopFeeding = () => {};

  constructor(
    private readonly transport: FakeWatchTransport,
    public position: Position,
  ) {}

  async launch(): Promise<void> {
    const statePath = path.join(this.stateDirectory, 'state.json');
    const child = spawn('java', [`@${JAVA_ARGUMENT_FILE}`, MAIN_CLASS, statePath], {
      cwd: ROOT_DIRECTORY,
    });
    await once(child, 'spawn');
    this.child = child;
    child.stderr.pipe(process.stderr);
    createInterface(child.stdout).on('line', (line) => this.handleEvent(JSON.parse(line)));

    const { watchInbox } = this.transport;
    this.deliverMessages(watchInbox.getState(), {});
    const unsubscribe = watchInbox.subscribe((next, previous) =>
      this.deliverMessages(next, previous),
    );
    const timer = setInterval(() => this.tick(), TICK_INTERVAL_MS);
    this.stopFeeding = () => {
      unsubscribe();
      clearInterval(timer);
    };
    const isConnected = (await this.transport.getStatus()) === 'connected';
    this.send({ command: 'setConnected', isConnected });
  }

  /** Ends the process without notice, as a flat battery does. */
  async kill(): Promise<void> {
    this.stopFeeding();
    if (this.child?.kill('SIGKILL')) await once(this.child, 'close');
    this.screen = { name: 'NotLaunched' };
  }

  async dispose(): Promise<void> {
    await this.kill();
    rmSync(this.stateDirectory, { recursive: true });
  }

  setConnected(isConnected: boolean): void {
    this.transport.setStatus(isConnected ? 'connected' : 'disconnected');
    this.send({ command: 'setConnected', isConnected });
  }

  /** Taps Start, and then one option on each screen that follows. */
  pressStart(...optionIndexes: number[]): void {
    this.send({ command: 'pressStart' });
    optionIndexes.forEach((optionIndex) => this.send({ command: 'chooseOption', optionIndex }));
  }

  /** Marks a shot at `position`, long enough after the last one not to be a double press. */
  markShotAt(position: Position): void {
    this.position = position;
    this.send({ command: 'receiveFix', ...position, advanceMs: 2000 });
    this.send({ command: 'markShot' });
  }

  private tick(): void {
    this.send({ command: 'receiveFix', ...this.position });
    this.send({ command: 'tick' });
  }

  private deliverMessages(next: Record<string, string>, previous: Record<string, string>): void {
    for (const [topic, payload] of Object.entries(next)) {
      if (payload !== previous[topic]) this.send({ command: 'receiveMessage', topic, payload });
    }
  }

  private handleEvent(event: WatchEvent): void {
    if (event.event === 'publish')
      return this.transport.publishFromWatch(event.topic, event.payload);
    this.screen = { name: event.name, ...event.screen };
    this.message = event.message;
  }

  private send(command: object): void {
    this.child?.stdin.write(`${JSON.stringify(command)}\n`);
  }
}
