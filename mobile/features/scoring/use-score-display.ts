import { useSettings } from '@/features/settings';

interface ScoreDisplay {
  isToPar: boolean;
  /** The number written on the card: the strokes, or the difference from par. */
  convertStrokes(strokes: number, par: number): number;
}

export function useScoreDisplay(): ScoreDisplay {
  const isToPar = useSettings((settings) => settings.scoreDisplay === 'toPar');
  return { isToPar, convertStrokes: (strokes, par) => (isToPar ? strokes - par : strokes) };
}
