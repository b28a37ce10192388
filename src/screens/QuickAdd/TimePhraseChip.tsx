import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatRepeatShort } from '../../domain/formatRepeat';
import { formatDueTime } from '../../domain/formatTime';
import type { TimePhrase } from '../../domain/timePhrase/TimePhrase';
import { useTime } from '../../hooks/useTime';
import { useStyles } from './QuickAddScreen.styles';

interface TimePhraseChipProps {
  phrase: TimePhrase;
  onDismiss: () => void;
}

export function TimePhraseChip({ phrase, onDismiss }: TimePhraseChipProps) {
  const styles = useStyles();
  const dueTime = formatDueTime(phrase.dueAtMs, useTime());
  const result = phrase.repeatRule
    ? `${formatRepeatShort(phrase.repeatRule)} from ${dueTime}`
    : dueTime;
  return (
    <Touchable
      label={`“${phrase.matchedText}” means ${result}. Keep as text`}
      onPress={onDismiss}
      style={styles.phraseChip}
    >
      <Icon icon={Sparkles} color="onAccentTint" size={16} />
      <AppText
        variant="metadata"
        color="onAccentTint"
        style={styles.phraseText}
      >
        {`“${phrase.matchedText}” `}
        <AppText variant="control" color="onAccentTint">
          {result}
        </AppText>
      </AppText>
      <Icon icon={X} color="onAccentTint" size={16} />
    </Touchable>
  );
}
