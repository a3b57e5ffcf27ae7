import { useState } from 'react';

import { ChoiceButton } from '@/components/ui';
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

interface NumberFieldProps {
  label: string;
  value: number | null;
  /** Shown first. The last button expands the field to `allValues`. */
  commonValues: number[];
  allValues: number[];
  moreLabel: string;
  moreAccessibilityLabel: string;
  describeValue: (value: number) => { label: number; caption?: string; disabled?: boolean };
  onChange: (value: number) => void;
}

function NumberField(props: NumberFieldProps) {
  const { label, value, commonValues, allValues, describeValue, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const isUncommon = value !== null && !commonValues.includes(value);

  const choices = (isExpanded ? allValues : commonValues).map((option) => (
    <ChoiceButton
      key={option}
      {...describeValue(option)}
      {...(isExpanded && { caption: undefined })}
      selected={option === value}
      onPress={() => {
        setIsExpanded(false);
        onChange(option);
      }}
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
      label={t(isToPar ? 'entry.toPar' : 'entry.strokes')}
      value={score.strokes}
      commonValues={listIntegers(par - 1, par + 2)}
      allValues={listIntegers(1, MAX_STROKES)}
      moreLabel={t('entry.other')}
      moreAccessibilityLabel={t('entry.otherStrokes')}
      describeValue={(strokes) => ({
        label: convertStrokes(strokes, par),
        caption: t(`results.${classifyScore(strokes, par)}`),
      })}
      onChange={(strokes) => onChange({ strokes })}
    />
  );
}

export function PuttsField({ score, onChange }: FieldProps) {
  const { t } = useTranslation('scoring');
  return (
    <NumberField
      label={t('entry.putts')}
      value={score.putts}
      commonValues={COMMON_PUTTS}
      allValues={listIntegers(0, MAX_PUTTS)}
      moreLabel={t('entry.more')}
      moreAccessibilityLabel={t('entry.morePutts')}
      describeValue={(putts) => ({ label: putts, disabled: putts > getMaxPutts(score) })}
      onChange={(putts) => onChange({ putts })}
    />
  );
}

export function FairwayField({ score, onChange }: FieldProps) {
  const { t } = useTranslation('scoring');
  const choices = FAIRWAY_CHOICES.map(({ name, ...choice }) => (
    <ChoiceButton
      key={name}
      label={t(`entry.${name}`)}
      selected={
        score.fairwayHit === choice.fairwayHit && score.missDirection === choice.missDirection
      }
      onPress={() => onChange(choice)}
    />
  ));
  return <ChoiceGroup label={t('entry.fairway')} choices={choices} />;
}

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
