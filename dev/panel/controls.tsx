import { useId, type PropsWithChildren } from 'react';
import { formatDayAndTime } from '../../src/domain/formatTime';
import { toIsoString } from '../../src/domain/localTime';
import type { PhoneState } from '../../test/fakes/phoneState';
import { getTimeContext } from '../simulator/getTimeContext';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <label className="panel-row">
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface SelectProps<T> {
  label: string;
  value: T;
  options: readonly T[];
  onChange: (value: T) => void;
}

export function Select<T extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<T>) {
  const id = useId();
  return (
    <div className="panel-row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={({ target }) => onChange(target.value as T)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </div>
  );
}

export function LocalTime({
  epochMs,
  state,
}: {
  epochMs: number;
  state: PhoneState;
}) {
  return (
    <time dateTime={toIsoString(epochMs)}>
      {formatDayAndTime(epochMs, getTimeContext(state))}
    </time>
  );
}
