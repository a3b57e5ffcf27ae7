import { Chip, ChipGroup, Column, Row, SectionTitle } from '@/components/ui';
import { useDistanceFormat } from '@/features/settings';
import { sumTeeLength } from '@/lib/golf/layouts';
import { HOLES_PER_NINE, listPlayOrder } from '@/lib/golf/scoring';
import { joinDetails, useFormat, useTranslation } from '@/lib/i18n';

import type { Course, RoundChoices, RoundPlan } from './round-plan';

interface ChipFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One scrolling line, for many options. Otherwise they wrap, so that all are visible. */
  isScrollable?: boolean;
}

function ChipField<Value>(props: ChipFieldProps<Value>) {
  const { label, options, value, onChange, isScrollable } = props;
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <Column>
      <SectionTitle title={label} />
      {isScrollable ? (
        <ChipGroup label={label}>{chips}</ChipGroup>
      ) : (
        <Row wrap role="radiogroup" aria-label={label} gap="sm">
          {chips}
        </Row>
      )}
    </Column>
  );
}

interface PlanFieldsProps {
  course: Course;
  plan: RoundPlan;
  onChange: (choices: RoundChoices) => void;
}

function LayoutFields({ course, plan, onChange }: PlanFieldsProps) {
  const { t } = useTranslation('startRound');
  const [firstId = null, secondId = null] = plan.layoutIds;
  const options = course.layouts.map(({ id, name }) => ({ value: id, label: name }));

  /** Choosing the second nine as the first swaps them; the second field can still repeat one. */
  function chooseFirst(id: string | null): void {
    if (!secondId) onChange({ layoutIds: [id] });
    else onChange({ layoutIds: [id, id === secondId ? firstId : secondId] });
  }

  return (
    <>
      <ChipField label={t('firstNine')} options={options} value={firstId} onChange={chooseFirst} />
      <ChipField
        label={t('secondNine')}
        options={[...options, { value: null, label: t('noSecondNine') }]}
        value={secondId}
        onChange={(id) => onChange({ layoutIds: id ? [firstId, id] : [firstId] })}
      />
    </>
  );
}

function HoleCountField({ plan, onChange }: PlanFieldsProps) {
  const { t } = useTranslation('startRound');
  return (
    <ChipField
      label={t('holes')}
      options={[2, 1].map((nineCount) => ({
        value: nineCount,
        label: t('holeCount', { holeCount: nineCount * HOLES_PER_NINE }),
      }))}
      value={plan.layoutIds.length}
      onChange={(nineCount) => onChange({ layoutIds: Array<null>(nineCount).fill(null) })}
    />
  );
}

function TeeField({ plan, onChange }: PlanFieldsProps) {
  const { t } = useTranslation('startRound');
  const { unit, unitLabel } = useDistanceFormat();
  const { formatNumber } = useFormat();

  function describeTee(tee: string): string {
    const lengths = plan.layouts.flatMap((layout) => sumTeeLength(layout, tee, unit) ?? []);
    const total = lengths.reduce((sum, length) => sum + length, 0);
    const isComplete = lengths.length === plan.layouts.length;
    return joinDetails(tee, isComplete && `${formatNumber(total)} ${unitLabel}`);
  }

  return (
    <ChipField
      label={t('tee')}
      options={plan.tees.map((tee) => ({ value: tee, label: describeTee(tee) }))}
      value={plan.tee ?? ''}
      onChange={(tee) => onChange({ tee })}
    />
  );
}

export function PlanFields(props: PlanFieldsProps) {
  const { course, plan, onChange } = props;
  const { t } = useTranslation('startRound');
  return (
    <Column gap="xs">
      {course.layouts.length > 0 ? <LayoutFields {...props} /> : <HoleCountField {...props} />}
      {plan.tees.length > 0 && <TeeField {...props} />}
      <ChipField
        isScrollable
        label={t('startHole')}
        options={listPlayOrder(1, plan.holeCount).map((hole) => ({
          value: hole,
          label: String(hole),
        }))}
        value={plan.startHole}
        onChange={(startHole) => onChange({ startHole })}
      />
    </Column>
  );
}
