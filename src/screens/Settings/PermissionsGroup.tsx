import { Group } from '../../components/Group';
import { PermissionRow } from '../../components/PermissionRow';
import { usePhone } from '../../hooks/usePhone';
import { useRootNavigation } from '../../navigation/useRootNavigation';

export function PermissionsGroup() {
  const navigation = useRootNavigation();
  const { device } = usePhone();
  return (
    <Group label="Permissions">
      <PermissionRow kind="notifications" />
      {device.platform === 'android' && <PermissionRow kind="exactAlarms" />}
      <PermissionRow
        kind="calendar"
        onFix={() => navigation.navigate('CalendarAccess')}
      />
    </Group>
  );
}
