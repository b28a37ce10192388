import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { GuideStep } from '../../guides/Guide';
import { isActionSupported } from '../../guides/isActionSupported';
import { usePhone } from '../../hooks/usePhone';
import { GuideActionButton } from './GuideActionButton';
import { StepPicture } from './pictures/StepPicture';
import { QuickAddIconSwitch } from './QuickAddIconSwitch';
import { useStyles } from './StepCard.styles';

interface InstructionProps {
  markup: string;
  stepNumber: number;
}

function Instruction({ markup, stepNumber }: InstructionProps) {
  const styles = useStyles();
  // Splitting at the delimiter leaves the enclosed segments at odd indexes.
  const segments = markup.split('*');
  return (
    <AppText
      role="heading"
      aria-label={`Step ${stepNumber}: ${segments.join('')}`}
      style={styles.instruction}
    >
      {segments.map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <AppText key={index} variant="button">
            {segment}
          </AppText>
        ),
      )}
    </AppText>
  );
}

interface StepCardProps {
  step: GuideStep;
  stepNumber: number;
}

export function StepCard({ step, stepNumber }: StepCardProps) {
  const styles = useStyles();
  const { shortcutInstaller } = usePhone();
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View aria-hidden style={styles.number}>
          <AppText
            variant="button"
            color="onAccentStrong"
            allowFontScaling={false}
            style={styles.numberText}
          >
            {stepNumber}
          </AppText>
        </View>
        <View style={styles.texts}>
          <Instruction markup={step.instruction} stepNumber={stepNumber} />
          {step.detail !== undefined && (
            <AppText variant="metadata" color="textMuted">
              {step.detail}
            </AppText>
          )}
        </View>
      </View>
      <StepPicture picture={step.picture} />
      {step.hasQuickAddIconSwitch && shortcutInstaller && (
        <View style={styles.switchRow}>
          <QuickAddIconSwitch shortcutInstaller={shortcutInstaller} />
        </View>
      )}
      {step.action && isActionSupported(step.action, shortcutInstaller) && (
        <GuideActionButton action={step.action} variant="tinted" />
      )}
    </View>
  );
}
