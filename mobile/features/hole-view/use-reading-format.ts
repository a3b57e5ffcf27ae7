import { useDistanceFormat } from '@/features/settings';
import { convertReading, type Reading } from '@/lib/golf/reading';
import { formatSigned } from '@/lib/golf/units';
import { MISSING_VALUE, useTranslation } from '@/lib/i18n';

export interface FormattedReading {
  /** "195", or a dash. */
  raw: string;
  /** "201" */
  adjusted: string | null;
  /** "slope 201" */
  slope: string | null;
  /** "slope +6" */
  slopeChange: string | null;
  /** "Pin 195 m, 201 with slope" */
  description: string;
}

/** Returns a formatter for a reading. `name` says what was measured, for screen readers. */
export function useReadingFormat(): (name: string, reading?: Reading | null) => FormattedReading {
  const { t } = useTranslation('holeView');
  const { unit, unitLabel } = useDistanceFormat();
  return (name, reading) => {
    const unadjusted = { adjusted: null, slope: null, slopeChange: null };
    if (!reading) {
      return { ...unadjusted, raw: MISSING_VALUE, description: t('reading.missing', { name }) };
    }
    const { raw, adjusted } = convertReading(reading, unit);
    const values = { name, raw, unit: unitLabel };
    if (adjusted === null) {
      return { ...unadjusted, raw: String(raw), description: t('reading.raw', values) };
    }
    return {
      raw: String(raw),
      adjusted: String(adjusted),
      slope: t('slope', { value: String(adjusted) }),
      slopeChange: t('slope', { value: formatSigned(adjusted - raw) }),
      description: t('reading.adjusted', { ...values, adjusted }),
    };
  };
}
