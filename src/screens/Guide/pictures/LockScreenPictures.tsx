import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { SLOT_RADIUS, useStyles } from './LockScreenPictures.styles';
import { AppIcon, Glyph } from './parts/AppIcon';
import { PillButton, RoundButton } from './parts/controls';
import { Highlight, TouchPoint } from './parts/Highlight';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemText } from './parts/SystemText';
import { NextWidget } from './parts/widgets';
import { BLACK, useSystemLook, WHITE } from './systemLook';

const BUTTON_COLOR = 'rgba(0, 0, 0, 0.35)';

function LockClock({ size }: { size: number }) {
  const styles = useStyles();
  const { isIos } = useSystemLook();
  return (
    <View style={styles.clock}>
      <SystemText isBold size={size / 5} color={WHITE}>
        Tuesday, March 9
      </SystemText>
      <SystemText isBold={isIos} size={size} color={WHITE}>
        9:41
      </SystemText>
    </View>
  );
}

function WidgetSlot({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.widgetSlot}>
      <Glyph name="quickAdd" size={13} />
      <SystemText isBold size={11} color={WHITE}>
        {label}
      </SystemText>
      <Highlight radius={SLOT_RADIUS} />
    </View>
  );
}

export function LockScreenPicture({ scene }: PictureProps<'lockScreen'>) {
  const styles = useStyles();
  if (scene === 'customize') {
    return (
      <PhoneFrame backdrop="black" edge="bottom">
        <View style={styles.wallpaperCards}>
          <View style={[styles.wallpaperCard, styles.otherCard]} />
          <View style={styles.wallpaperCard}>
            <LockClock size={34} />
          </View>
          <View style={[styles.wallpaperCard, styles.otherCard]} />
        </View>
        <View style={styles.customizeButton}>
          <PillButton isTarget label="Customize" />
        </View>
      </PhoneFrame>
    );
  }
  if (scene === 'widgetPage') {
    return (
      <PhoneFrame backdrop="wallpaper">
        <View style={styles.clockWidget}>
          <LockClock size={42} />
        </View>
        <WidgetSlot label="Add widget" />
      </PhoneFrame>
    );
  }
  return (
    <PhoneFrame backdrop="wallpaper">
      <LockClock size={54} />
      {scene === 'hold' && <TouchPoint />}
      {scene === 'widgetArea' && <WidgetSlot label="ADD WIDGETS" />}
      {scene === 'widget' && <NextWidget isOnWallpaper />}
    </PhoneFrame>
  );
}

export function LockButtonsPicture({ scene }: PictureProps<'lockButtons'>) {
  const styles = useStyles();
  const { isIos } = useSystemLook();
  const isReplacing = scene === 'replace';
  return (
    <PhoneFrame backdrop="wallpaper" edge="bottom">
      <View style={styles.notification}>
        <AppIcon name="jotbell" size={26} />
        <View>
          <SystemText isBold size={11} color={WHITE}>
            Buy milk
          </SystemText>
          <SystemText size={10} color={WHITE}>
            Due 6:00
          </SystemText>
        </View>
      </View>
      <View style={styles.cornerButtons}>
        <RoundButton color={BUTTON_COLOR}>
          <Glyph name="flashlight" size={18} />
        </RoundButton>
        <View>
          <RoundButton isTarget color={BUTTON_COLOR}>
            <Glyph name={isReplacing ? 'camera' : 'quickAdd'} size={19} />
          </RoundButton>
          {isReplacing && isIos && (
            <View style={styles.removeBadge}>
              <SystemText isBold size={13} color={BLACK}>
                −
              </SystemText>
            </View>
          )}
        </View>
      </View>
    </PhoneFrame>
  );
}
