import { View } from 'react-native';
import type { AppIconName } from '../../../../guides/Picture';
import { WHITE } from '../systemLook';
import { AppIcon } from './AppIcon';
import { styles } from './HomeApps.styles';
import { SystemText } from './SystemText';

const APP_LABELS = {
  calendar: 'Calendar',
  camera: 'Camera',
  clock: 'Clock',
  jotbell: 'Jotbell',
  mail: 'Mail',
  quickAdd: 'Add to-do',
  settings: 'Settings',
  speak: 'Speak a to-do',
} satisfies Partial<Record<AppIconName, string>>;

type HomeApp = keyof typeof APP_LABELS;

interface HomeAppsProps {
  apps?: HomeApp[];
  target?: HomeApp;
}

/** One row of a home screen. */
export function HomeApps({
  apps = ['calendar', 'mail', 'camera', 'clock'],
  target,
}: HomeAppsProps) {
  return (
    <View style={styles.row}>
      {apps.map(app => (
        <View key={app} style={styles.app}>
          <AppIcon name={app} size={36} isTarget={app === target} />
          <SystemText
            size={8.5}
            color={WHITE}
            isBold={app === target}
            style={styles.label}
          >
            {APP_LABELS[app]}
          </SystemText>
        </View>
      ))}
    </View>
  );
}
