import { formatRealertInterval } from '../../domain/formatRepeat';
import { formatMinutes } from '../../domain/formatTime';
import {
  REALERT_INTERVAL_OPTIONS,
  type RealertInterval,
} from '../../domain/settings';
import { Chip, ChipRow } from '../Chip';

interface RealertOptionsProps {
  intervalMinutes: RealertInterval | null;
  onChange: (intervalMinutes: RealertInterval | null) => void;
}

export function RealertOptions({
  intervalMinutes,
  onChange,
}: RealertOptionsProps) {
  return (
    <ChipRow>
      {[null, ...REALERT_INTERVAL_OPTIONS].map(option => (
        <Chip
          key={option ?? 'off'}
          role="radio"
          label={formatRealertInterval(option)}
          content={option === null ? undefined : formatMinutes(option)}
          isSelected={option === intervalMinutes}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
