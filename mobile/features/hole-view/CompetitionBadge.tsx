import { Badge } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { useHole } from './hole-context';

export function CompetitionBadge() {
  const { t } = useTranslation('holeView');
  return useHole().isCompetition ? <Badge icon="trophy" label={t('competition')} /> : null;
}
