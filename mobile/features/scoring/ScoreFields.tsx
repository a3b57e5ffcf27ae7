import { memo, useCallback, useState } from 'react';

import { ChoiceButton, Stepper } from '@/components/ui';
import {
  classifyScore,
  getMaxPutts,
  MAX_PAR,
  MAX_PUTTS,
  MAX_STROKES,
  MIN_PAR,
  type ScoreEntry,
} from '@/lib/golf/scoring';
import { useTranslation } from '@/lib/i18n';

import { ChoiceGroup, listIntegers } from './ChoiceGroup';
import { useScoreDisplay } from './use-score-display';

const COMMON_PUTTS = [0, 1, 2, 3];

const FAIRWAY_CHOICES = [
  { name: 'left', fairwayHit: 'no', missDirection: 'left' },
  { name: 'hit', fairwayHit: 'yes', missDirection: null },
  { name: 'right', fairwayHit: 'no', missDirection: 'right' },
  { name: 'otherMiss', fairwayHit: 'no', missDirection: null },
] as const;

interface FieldProps {
  score: ScoreEntry;
  onChange: (change: Partial<ScoreEntry>) => void;
}

interface NumberDescription {
  label: number;
  caption?: string;
  disabled?: boolean;
}

interface NumberChoiceProps extends NumberDescription {
  value: number;
  selected: boolean;
  onSelect: (value: number) => void;
}

/** Memoized, so that a tap renders only the buttons that it changes. */
const NumberChoice = memo(function NumberChoice({ value, onSelect, ...props }: NumberChoiceProps) {
  return <ChoiceButton {...props} onPress={() => onSelect(value)} />;
});

interface NumberFieldProps extends FieldProps {
  name: 'strokes' | 'putts';
  label: string;
  /** Shown first. The last button expands the field to `allValues`. */
  commonValues: number[];
  allValues: number[];
  moreLabel: string;
  moreAccessibilityLabel: string;
  describeValue: (value: number) => NumberDescription;
}

function NumberField(props: NumberFieldProps) {
  const { name, label, score, commonValues, allValues, describeValue, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const value = score[name];
  const isUncommon = value !== null && !commonValues.includes(value);
  const selectValue = useCallback(
    (newValue: number) => {
      setIsExpanded(false);
      onChange({ [name]: newValue });
    },
    [name, onChange],
  );

  const choices = (isExpanded ? allValues : commonValues).map((option) => (
    <NumberChoice
      key={option}
      value={option}
      {...describeValue(option)}
      {...(isExpanded && { caption: undefined })}
      selected={option === value}
      onSelect={selectValue}
    />
  ));
  const moreButton = (
    <ChoiceButton
      key="more"
      {...(isUncommon
        ? { label: describeValue(value).label, caption: props.moreLabel }
        : { label: props.moreLabel, accessibilityLabel: props.moreAccessibilityLabel })}
      selected={isUncommon}
      onPress={() => setIsExpanded(true)}
    />
  );
  return <ChoiceGroup label={label} choices={isExpanded ? choices : [...choices, moreButton]} />;
}

export function StrokesField({ score, par, onChange }: FieldProps & { par: number }) {
  const { t } = useTranslation('scoring');
  const { isToPar, convertStrokes } = useScoreDisplay();
  return (
    <NumberField
      name="strokes"
      label={t(isToPar ? 'entry.toPar' : 'entry.strokes')}
      score={score}
      commonValues={listIntegers(par - 1, par + 2)}
      allValues={listIntegers(1, MAX_STROKES)}
      moreLabel={t('entry.other')}
      moreAccessibilityLabel={t('entry.otherStrokes')}
      describeValue={(strokes) => ({
        label: convertStrokes(strokes, par),
        caption: t(`results.${classifyScore(strokes, par)}`),
      })}
      onChange={onChange}
    />
  );
}

export function PuttsField({ score, onChange }: FieldProps) {
  const { t } = useTranslation('scoring');
  return (
    <NumberField
      name="putts"
      label={t('entry.putts')}
      score={score}
      commonValues={COMMON_PUTTS}
      allValues={listIntegers(0, MAX_PUTTS)}
      moreLabel={t('entry.more')}
      moreAccessibilityLabel={t('entry.morePutts')}
      describeValue={(putts) => ({ label: putts, disabled: putts > getMaxPutts(score) })}
      onChange={onChange}
    />
  );
}

type FairwayFieldProps = Pick<ScoreEntry, 'fairwayHit' | 'missDirection'> &
  Pick<FieldProps, 'onChange'>;

export const FairwayField = memo(function FairwayField({
  fairwayHit,
  missDirection,
  onChange,
}: FairwayFieldProps) {
  const { t } = useTranslation('scoring');
  const choices = FAIRWAY_CHOICES.map(({ name, ...choice }) => (
    <ChoiceButton
      key={name}
      label={t(`entry.${name}`)}
      selected={fairwayHit === choice.fairwayHit && missDirection === choice.missDirection}
      onPress={() => onChange(choice)}
    />
  ));
  return <ChoiceGroup label={t('entry.fairway')} choices={choices} />;
});

interface PenaltiesFieldProps extends Pick<FieldProps, 'onChange'> {
  penalties: number;
  /** Not the maximum itself, which changes with every stroke and putt. */
  canIncrease: boolean;
}

export const PenaltiesField = memo(function PenaltiesField({
  penalties,
  canIncrease,
  onChange,
}: PenaltiesFieldProps) {
  const { t } = useTranslation('scoring');
  return (
    <Stepper
      label={t('entry.penalties')}
      value={penalties}
      min={0}
      max={canIncrease ? penalties + 1 : penalties}
      onChange={(value) => onChange({ penalties: value })}
    />
  );
});

export function ParField({ par, onChange }: { par: number; onChange: (par: number) => void }) {
  const { t } = useTranslation('scoring');
  const choices = listIntegers(MIN_PAR, MAX_PAR).map((option) => (
    <ChoiceButton
      key={option}
      label={option}
      selected={option === par}
      onPress={() => onChange(option)}
    />
  ));
  return <ChoiceGroup label={t('entry.par')} choices={choices} />;
}
