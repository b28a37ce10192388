import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { formatRepeatShort, WEEKDAY_NAMES } from '../../domain/formatRepeat';
import { toWallTime } from '../../domain/localTime';
import {
  getIsoWeekday,
  MAX_REPEAT_INTERVAL,
  MONDAY_TO_FRIDAY,
  REPEAT_UNITS,
  type RepeatRule,
} from '../../domain/repeat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTime } from '../../hooks/useTime';
import { AppText } from '../AppText';
import { Chip, ChipRow } from '../Chip';
import { IconButton } from '../IconButton';
import { useStyles } from './RepeatOptions.styles';

const DAILY_RULE: RepeatRule = { unit: 'day', interval: 1, weekdays: [] };

const COMMON_RULES: RepeatRule[] = [
  DAILY_RULE,
  { unit: 'week', interval: 1, weekdays: MONDAY_TO_FRIDAY },
  { unit: 'week', interval: 1, weekdays: [] },
  { unit: 'month', interval: 1, weekdays: [] },
  { unit: 'year', interval: 1, weekdays: [] },
];

interface RuleEditorProps {
  rule: RepeatRule;
  onChange: (rule: RepeatRule) => void;
}

function IntervalEditor({ rule, onChange }: RuleEditorProps) {
  const styles = useStyles();
  const { interval } = rule;
  const intervalLabel =
    interval === 1 ? `Every ${rule.unit}` : formatRepeatShort(rule);
  useAnnouncement(intervalLabel);
  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="Shorter interval"
          isDisabled={interval <= 1}
          onPress={() => onChange({ ...rule, interval: interval - 1 })}
        />
        <AppText variant="row" style={styles.interval}>
          {intervalLabel}
        </AppText>
        <IconButton
          icon={Plus}
          label="Longer interval"
          isDisabled={interval >= MAX_REPEAT_INTERVAL}
          onPress={() => onChange({ ...rule, interval: interval + 1 })}
        />
      </View>
      <ChipRow>
        {REPEAT_UNITS.map(unit => (
          <Chip
            key={unit}
            role="radio"
            label={`${unit}s`}
            isSelected={unit === rule.unit}
            onPress={() => onChange({ unit, interval, weekdays: [] })}
          />
        ))}
      </ChipRow>
    </>
  );
}

function WeekdayEditor({
  rule,
  dueAtMs,
  onChange,
}: RuleEditorProps & { dueAtMs: number }) {
  const styles = useStyles();
  const { zone } = useTime();
  const selectedDays =
    rule.weekdays.length > 0
      ? rule.weekdays
      : [getIsoWeekday(toWallTime(dueAtMs, zone))];

  function toggleWeekday(weekday: number): void {
    const weekdays = selectedDays.includes(weekday)
      ? selectedDays.filter(day => day !== weekday)
      : [...selectedDays, weekday].sort((left, right) => left - right);
    onChange({ ...rule, weekdays });
  }

  return (
    <View style={styles.weekdays}>
      {WEEKDAY_NAMES.map((name, index) => (
        <Chip
          key={name}
          role="checkbox"
          label={name}
          content={name.slice(0, 2)}
          isSelected={selectedDays.includes(index + 1)}
          onPress={() => toggleWeekday(index + 1)}
          style={styles.weekday}
        />
      ))}
    </View>
  );
}

interface RepeatOptionsProps {
  rule: RepeatRule | null;
  dueAtMs: number;
  onChange: (rule: RepeatRule | null) => void;
}

export function RepeatOptions({ rule, dueAtMs, onChange }: RepeatOptionsProps) {
  const styles = useStyles();
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const ruleName = rule && formatRepeatShort(rule);
  const isCommon = COMMON_RULES.some(
    common => formatRepeatShort(common) === ruleName,
  );
  const isCustom = rule !== null && (isCustomChosen || !isCommon);

  function chooseRule(
    newRule: RepeatRule | null,
    shouldCustomize = false,
  ): void {
    setIsCustomChosen(shouldCustomize);
    onChange(newRule);
  }

  return (
    <View style={styles.options}>
      <ChipRow>
        <Chip
          role="radio"
          label="Never"
          isSelected={!rule}
          onPress={() => chooseRule(null)}
        />
        {COMMON_RULES.map(common => {
          const name = formatRepeatShort(common);
          return (
            <Chip
              key={name}
              role="radio"
              label={name}
              isSelected={!isCustom && name === ruleName}
              onPress={() => chooseRule(common)}
            />
          );
        })}
        <Chip
          role="radio"
          label="Custom"
          isSelected={isCustom}
          onPress={() => chooseRule(rule ?? DAILY_RULE, true)}
        />
      </ChipRow>
      {isCustom && (
        <IntervalEditor
          rule={rule}
          onChange={custom => chooseRule(custom, true)}
        />
      )}
      {rule?.unit === 'week' && (
        <WeekdayEditor rule={rule} dueAtMs={dueAtMs} onChange={onChange} />
      )}
    </View>
  );
}
