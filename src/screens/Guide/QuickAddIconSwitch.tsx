import { useState } from 'react';
import { SwitchRow } from '../../components/Row';
import { createErrorToastHandler } from '../../components/toast';
import type { ShortcutInstaller } from '../../services/ShortcutInstaller';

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
    <SwitchRow
      title="Add to-do icon"
      subtitle="Shown with your apps"
      isOn={isEnabled}
      onChange={changeIcon}
    />
  );
}
