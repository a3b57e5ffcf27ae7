import { joinDetails, useFormat } from '@/lib/i18n';

interface RoundDescription {
  startedAt: string;
  timeZone: string;
  tee: string | null;
  nines: { name: string | null }[];
}

/** Returns a function that gives "10 Jan · Lake + Pine · White", with the course-local date. */
export function useRoundDetails(): (
  round: RoundDescription,
  pattern: 'date' | 'fullDate',
) => string {
  const { formatDate } = useFormat();
  return ({ startedAt, timeZone, tee, nines }, pattern) =>
    joinDetails(
      formatDate(startedAt, pattern, timeZone),
      nines.flatMap(({ name }) => name ?? []).join(' + '),
      tee,
    );
}
