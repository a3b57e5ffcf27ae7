import { calculateRate } from '@/lib/golf/statistics';
import { MISSING_VALUE } from '@/lib/i18n';

export function formatPercent(count: number, total: number): string {
  const rate = calculateRate(count, total);
  return rate === null ? MISSING_VALUE : `${Math.round(rate * 100)}%`;
}
