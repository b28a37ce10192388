import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { Group } from '../../components/Group';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { StatusMessage } from '../../components/StatusMessage';
import { formatDayAndTime } from '../../domain/formatTime';
import { useTime } from '../../hooks/useTime';
import { formatCount } from '../../utils/formatCount';
import { describeBackupProblem } from './describeBackupProblem';
import { useStyles } from './ImportStepView.styles';
import type { ImportStep } from './useImportBackup';

function ImportSummaryView({
  fileName,
  backup,
  summary,
}: Extract<ImportStep, { status: 'ready' }>) {
  const exportTime = formatDayAndTime(Date.parse(backup.exportedAt), useTime());
  return (
    <>
      <Group>
        <Row
          icon={Download}
          title={fileName}
          subtitle={`Exported ${exportTime}`}
        />
      </Group>
      <Group
        label="What will change"
        footnote="Nothing on this phone is deleted."
      >
        <Row icon={Plus} title={formatCount(summary.newCount, 'new to-do')} />
        {summary.updatedCount > 0 && (
          <Row
            icon={RotateCcw}
            title={`${formatCount(summary.updatedCount, 'to-do')} updated`}
            subtitle="The backup's copy is newer."
          />
        )}
        {summary.unchangedCount > 0 && (
          <Row
            icon={Check}
            title={`${formatCount(summary.unchangedCount, 'to-do')} already here`}
            subtitle="This phone's copy stays."
          />
        )}
        <Row
          icon={Settings}
          title="Settings"
          subtitle="Theme and defaults come from the backup."
        />
      </Group>
    </>
  );
}

function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Import progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

export function ImportStepView({ step }: { step: ImportStep }) {
  const importIcon = <IconTile icon={Download} isLarge />;
  const errorIcon = <IconTile icon={CircleAlert} tone="danger" isLarge />;
  switch (step.status) {
    case 'start':
      return (
        <StatusMessage
          illustration={importIcon}
          title="Bring your to-dos here"
          message="Choose a file that Jotbell exported. You'll see what's in it before anything changes."
        />
      );
    case 'reading':
      return <Spinner label="Reading the file" />;
    case 'refused':
      return (
        <StatusMessage
          illustration={errorIcon}
          title="Can't import this file"
          message={`${step.fileName} ${describeBackupProblem(step.problem)}. Nothing was changed.`}
        />
      );
    case 'ready':
      return <ImportSummaryView {...step} />;
    case 'importing':
      return (
        <StatusMessage
          illustration={importIcon}
          title="Importing…"
          message="This takes only a moment."
        >
          <ProgressBar fraction={step.fraction} />
        </StatusMessage>
      );
    case 'failed':
      return (
        <StatusMessage
          illustration={errorIcon}
          title="The import didn't finish"
          message="Your phone may be out of space. Import the file again to add the rest. Nothing is added twice."
        />
      );
    case 'finished':
      return (
        <StatusMessage
          illustration={<IconTile icon={CircleCheck} isLarge />}
          title="Import finished"
          message={`${formatCount(step.summary.newCount, 'to-do')} added, ${step.summary.updatedCount} updated.`}
        />
      );
  }
}
