import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { useStyles } from './HardwarePicture.styles';
import { AppIcon } from './parts/AppIcon';
import { PillButton } from './parts/controls';
import { Highlight, TouchPoint } from './parts/Highlight';
import { HomeApps } from './parts/HomeApps';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemText } from './parts/SystemText';
import { useSystemLook, WHITE } from './systemLook';

function PhoneBack() {
  const styles = useStyles();
  return (
    <View style={styles.back}>
      <View style={styles.cameraBump}>
        <View style={styles.lens} />
        <View style={styles.lens} />
      </View>
      <TouchPoint />
      <SystemText isBold color={WHITE} style={styles.tapCount}>
        Tap, tap
      </SystemText>
    </View>
  );
}

export function HardwarePicture({ scene }: PictureProps<'hardware'>) {
  const styles = useStyles();
  const look = useSystemLook();
  if (scene === 'back') {
    return <PhoneBack />;
  }
  const buttons = (
    <>
      <View style={[styles.button, styles.volumeButton]} />
      <View style={[styles.button, styles[scene]]}>
        <Highlight />
      </View>
    </>
  );
  return (
    <PhoneFrame backdrop="wallpaper" overlay={buttons}>
      <View style={styles.prompt}>
        <View style={styles.promptTitle}>
          <AppIcon name="jotbell" size={18} />
          <SystemText isBold>
            {look.isIos ? "What's the to-do?" : 'Quick Add'}
          </SystemText>
        </View>
        <SystemText style={styles.promptField}>Buy milk at 6</SystemText>
        <View style={styles.promptButtons}>
          <PillButton isFilled label={look.isIos ? 'Done' : 'Save'} />
        </View>
      </View>
      <HomeApps />
    </PhoneFrame>
  );
}
