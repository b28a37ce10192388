import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSystemLook, WHITE } from '../systemLook';
import { useStyles } from './PhoneFrame.styles';
import { SystemText } from './SystemText';

function StatusBar({ color }: { color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.statusBar}>
      <SystemText isBold size={10} color={color} style={styles.statusTime}>
        9:41
      </SystemText>
      <View style={styles.cameraCutout} />
      <View style={styles.statusIcons}>
        <Wifi size={11} color={color} strokeWidth={3} />
        <BatteryFull size={14} color={color} />
      </View>
    </View>
  );
}

interface PhoneFrameProps {
  /** `shade` is the blurred wallpaper behind system controls. */
  backdrop?: 'app' | 'wallpaper' | 'shade' | 'black';
  /** The end of the phone that is in view. */
  edge?: 'top' | 'bottom';
  /** Drawn over the frame, outside the screen's clipping. */
  overlay?: ReactNode;
  children: ReactNode;
}

export function PhoneFrame({
  backdrop = 'app',
  edge = 'top',
  overlay,
  children,
}: PhoneFrameProps) {
  const styles = useStyles();
  const look = useSystemLook();
  const isThemed = backdrop === 'app' || (backdrop === 'shade' && !look.isIos);
  const contentColor = isThemed ? look.text : WHITE;
  const isTop = edge === 'top';
  return (
    <View style={[styles.body, styles[edge]]}>
      <View
        style={[
          styles.screen,
          styles[backdrop],
          isTop ? styles.topScreen : styles.bottomScreen,
        ]}
      >
        {isTop && <StatusBar color={contentColor} />}
        {children}
        {!isTop && (
          <View style={[styles.homeBar, { backgroundColor: contentColor }]} />
        )}
      </View>
      {overlay}
    </View>
  );
}
