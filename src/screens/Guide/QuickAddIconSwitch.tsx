import { useState } from 'react';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { createErrorToastHandler } from '../../hooks/toast';
import type { ShortcutInstaller } from '../../services/ShortcutInstaller';

const LABEL = 'Add to-do icon';

export function QuickAddIconSwitch({
  shortcutInstaller,
}: {
  shortcutInstaller: ShortcutInstaller;
}) {
  const [isEnabled, setIsEnabled] = useState(() =>
    shortcutInstaller.isQuickAddIconEnabled(),
  );

  function changeIcon(shouldEnable: boolean): void {
    shortcutInstaller
      .setQuickAddIconEnabled(shouldEnable)
      .then(() => setIsEnabled(shouldEnable))
      .catch(createErrorToastHandler("Couldn't change the icon"));
  }

  return (
    <Row title={LABEL} subtitle="Shown with your apps">
      <Switch label={LABEL} isOn={isEnabled} onChange={changeIcon} />
    </Row>
  );
}
