import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { Group } from '../../components/Group';
import { LinkRow } from '../../components/Row';
import { formatDayAndTime } from '../../domain/formatTime';
import { createErrorToastHandler, showToast } from '../../components/toast';
import { useSettings } from '../../hooks/useSettings';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTime } from '../../hooks/useTime';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { exportBackup } from '../../store/backupThunks';
import { selectTodoCount } from '../../store/selectors';
import { formatCount } from '../../utils/formatCount';

function ExportRow() {
  const dispatch = useAppDispatch();
  const time = useTime();
  const { lastExportAt } = useSettings().settings;
  const todoCount = useAppSelector(selectTodoCount);
  const [isExporting, setIsExporting] = useState(false);
  const lastExport = lastExportAt
    ? `Last export: ${formatDayAndTime(Date.parse(lastExportAt), time)}`
    : 'Not exported yet';

  async function saveBackup(): Promise<void> {
    if (isExporting) {
      return;
    }
    setIsExporting(true);
    const result = await dispatch(exportBackup()).catch(
      createErrorToastHandler("Couldn't save the backup"),
    );
    setIsExporting(false);
    if (result === 'saved') {
      showToast({
        title: 'Backup saved',
        detail: `${formatCount(todoCount, 'to-do')} and your settings`,
      });
    }
  }

  return (
    <LinkRow
      icon={Upload}
      title="Export a backup"
      subtitle={isExporting ? 'Exporting…' : lastExport}
      onPress={() => void saveBackup()}
    />
  );
}

export function DataGroup() {
  const navigation = useRootNavigation();
  return (
    <Group
      label="Your data"
      footnote="A backup file is how your to-dos reach a new phone."
    >
      <ExportRow />
      <LinkRow
        icon={Download}
        title="Import a backup"
        onPress={() => navigation.navigate('ImportBackup')}
      />
      <LinkRow
        icon={Trash}
        tone="danger"
        title="Delete all data"
        onPress={() => navigation.navigate('DeleteAll')}
      />
    </Group>
  );
}
