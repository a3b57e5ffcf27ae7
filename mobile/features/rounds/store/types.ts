import type { Schemas } from '@/lib/api';

export type Nine = Schemas['Nine'];
export type Player = Schemas['PlayerDetail'];
export type Score = Schemas['ScoreInput'];
export type ShotInput = Schemas['ShotInput'];

/** The server's copy of a round. Scores and shots received since `revision` are merged in. */
export type ServerRound = Omit<Schemas['RoundDetail'], 'shots'> & {
  shots: Schemas['ShotRecord'][];
};

/** What is recorded of a round, without the fields that `Round` derives. */
export type RoundRecord = Omit<ServerRound, 'revision' | 'scores' | 'shots'> & {
  scores: Score[];
  shots: ShotInput[];
};

export interface RoundHole {
  /** The number on the scorecard, 1–18. */
  number: number;
  layoutId: string | null;
  layoutName: string | null;
  /** The number within the layout, 1–9. */
  layoutHoleNumber: number;
  par: number;
  strokeIndex: number | null;
}

export interface Shot extends ShotInput {
  /** Position among the shots of the hole, from 1. */
  seq: number;
  /** To the next mark on the hole; null for its last mark. */
  distanceM: number | null;
}

/** A round as the user sees it: the server's copy with the pending writes applied. */
export interface Round extends RoundRecord {
  /** The signed-in user's id among `players`. */
  playerId: string;
  isOwner: boolean;
  holes: RoundHole[];
  /** Hole numbers in playing order. */
  playOrder: number[];
  /** The user's own shots, ordered by hole and `seq`. */
  shots: Shot[];
}
