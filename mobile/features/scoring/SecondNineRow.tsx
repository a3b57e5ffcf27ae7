import { useState } from 'react';

import { Banner, Icon, ListRow, Sheet } from '@/components/ui';
import { useCoursePackage } from '@/features/downloads';
import { setNine, useRoundAction, type Round } from '@/features/rounds';
import { getNineIndex } from '@/lib/golf/scoring';
import { useTranslation } from '@/lib/i18n';

/** Changes the nine that is played second, or adds one to a nine-hole round. */
export function SecondNineRow({ round }: { round: Round }) {
  const { t } = useTranslation('scoring');
  const layouts = useCoursePackage(round.courseId).coursePackage?.course.layouts;
  const [isOpen, setIsOpen] = useState(false);
  const save = useRoundAction(() => setIsOpen(false));

  const index = 1 - getNineIndex(round.startHole);
  const nine = round.nines[index];
  if (!layouts || (nine && layouts.length < 2)) return null;

  const title = t(nine ? 'secondNine.change' : 'secondNine.add');
  const hasScores = round.scores.some(
    ({ hole, strokes }) => strokes !== null && getNineIndex(hole) === index,
  );
  return (
    <>
      <ListRow
        icon="swap-horizontal"
        title={title}
        value={nine?.name ?? undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {save.errorMessage ? <Banner tone="danger" message={save.errorMessage} /> : null}
        {hasScores && <Banner message={t('secondNine.scoresKept')} />}
        {(layouts.length > 0 ? layouts : [null]).map((layout) => (
          <ListRow
            key={layout?.id ?? 'unnamed'}
            title={layout?.name ?? t('secondNine.unnamed')}
            trailing={
              nine && nine.layoutId === layout?.id ? (
                <Icon name="checkmark" color="accent" />
              ) : undefined
            }
            onPress={() => save.run(() => setNine(round.id, index, layout))}
          />
        ))}
      </Sheet>
    </>
  );
}
