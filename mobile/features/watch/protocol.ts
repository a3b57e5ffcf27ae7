/** The messages between the phone and the watch. The watch's side is in watch/core, `protocol`. */
import type { CourseArea } from '@/lib/golf/boundary';
import type { ElevationGrid, HoleGeometry, Pin, Position } from '@/lib/golf/types';
import type { DistanceUnit } from '@/lib/golf/units';
import type { TransportMessage } from '@/lib/services';

const PROTOCOL_VERSION = 1;

export interface OfferedCourse {
  id: string;
  name: string;
  area: CourseArea;
  /** Only layouts with GPS maps. */
  layouts: { id: string; name: string; tees: string[] }[];
}

export interface WatchRound {
  id: string;
  startedAtMs: number;
  /** The course's IANA time zone. */
  timeZone: string;
  tee: string | null;
  unit: DistanceUnit;
  isCompetition: boolean;
  isAutoAdvance: boolean;
  currentHole: number;
  /** In play order. */
  holes: {
    number: number;
    par: number;
    layoutId: string | null;
    layoutHoleNumber: number;
    geometry: Pick<HoleGeometry, 'lineOfPlay' | 'tees' | 'greens'> | null;
  }[];
}

export type StartFailure = 'offCourse' | 'noPass' | 'phoneError';

export interface PhoneMessages {
  status: {
    isSignedIn: boolean;
    hasPass: boolean;
    activeRound: { id: string; course: OfferedCourse } | null;
  };
  offer: { requestId: string; course: OfferedCourse | null; isOffline: boolean };
  startResult: { requestId: string; failure: StartFailure | null };
  /** Null unless a pass covers the active round and the watch is used in it. */
  round: WatchRound | null;
  /** `staleSinceMs` is when the pins were last current, and null unless the phone is offline. */
  pins: { pins: Pin[]; clockOffsetMs: number; staleSinceMs: number | null };
  /** One topic a hole, because a Data Layer item holds at most 100 KB. */
  [topic: `terrain-${number}`]: { roundId: string; grid: ElevationGrid };
  shotReceipt: { shotIds: string[] };
}

export interface WatchRequest {
  id: string;
  sentAtMs: number;
}

export interface WatchShot extends Position {
  id: string;
  roundId: string;
  hole: number;
  recordedAtMs: number;
}

export interface WatchMessages {
  courseRequest: WatchRequest & { position: Position | null };
  /** A null `choice` joins the phone's active round. */
  startRequest: WatchRequest & {
    position: Position;
    choice: { courseId: string; layoutIds: string[]; tee: string | null } | null;
  };
  /** Every shot that no receipt has named yet. */
  shots: { shots: WatchShot[] };
  heartbeat: { roundId: string | null; sentAtMs: number };
}

export function encodeMessage(body: unknown): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, body });
}

/** Returns null for a payload that is malformed or of another protocol version. */
export function decodeMessage<Body>(payload: string | undefined): Body | null {
  try {
    const envelope = JSON.parse(payload ?? '') as { version: number; body: Body };
    return envelope.version === PROTOCOL_VERSION ? envelope.body : null;
  } catch {
    return null;
  }
}

/** A topic has one message for each watch that has written it. */
export function selectMessages<Topic extends keyof WatchMessages>(
  messages: TransportMessage[],
  topic: Topic,
): WatchMessages[Topic][] {
  return messages
    .filter((message) => message.topic === topic)
    .flatMap(({ payload }) => decodeMessage<WatchMessages[Topic]>(payload) ?? []);
}
