import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { styles } from './ControlCenterPicture.styles';
import { Glyph } from './parts/AppIcon';
import { PillButton, RoundButton } from './parts/controls';
import { PhoneFrame } from './parts/PhoneFrame';
import { BLACK, useSystemLook, WHITE } from './systemLook';

const EMPTY_SLOT_COLOR = 'rgba(255, 255, 255, 0.07)';
const SLOT_INDEXES = [0, 1, 2, 3];

function LargeControls() {
  const { tint } = useSystemLook();
  return (
    <View style={styles.row}>
      <View style={styles.connectivity}>
        <RoundButton size={33}>
          <Plane size={16} color={WHITE} />
        </RoundButton>
        <RoundButton size={33}>
          <Glyph name="actionButton" size={16} />
        </RoundButton>
        <RoundButton size={33} color={tint}>
          <Wifi size={16} color={WHITE} />
        </RoundButton>
        <RoundButton size={33} color={tint}>
          <Bluetooth size={16} color={WHITE} />
        </RoundButton>
      </View>
      <View style={styles.slider}>
        <View style={[styles.sliderLevel, styles.brightness]}>
          <Glyph name="display" size={16} color={BLACK} />
        </View>
      </View>
      <View style={styles.slider}>
        <View style={[styles.sliderLevel, styles.volume]} />
      </View>
    </View>
  );
}

export function ControlCenterPicture({ scene }: PictureProps<'controlCenter'>) {
  const smallControls = (
    <View style={styles.row}>
      {(['flashlight', 'clock', 'camera'] as const).map(name => (
        <RoundButton key={name}>
          <Glyph name={name} size={18} />
        </RoundButton>
      ))}
      {scene === 'control' ? (
        <RoundButton isTarget>
          <Glyph name="quickAdd" size={20} />
        </RoundButton>
      ) : (
        <RoundButton color={EMPTY_SLOT_COLOR} />
      )}
    </View>
  );
  if (scene === 'addControl') {
    return (
      <PhoneFrame backdrop="shade" edge="bottom">
        {smallControls}
        <View style={styles.row}>
          {SLOT_INDEXES.map(index => (
            <RoundButton key={index} color={EMPTY_SLOT_COLOR} />
          ))}
        </View>
        <View style={styles.addButton}>
          <PillButton isTarget label="+  Add a Control" />
        </View>
      </PhoneFrame>
    );
  }
  return (
    <PhoneFrame backdrop="shade">
      <View style={styles.row}>
        <RoundButton size={22} isTarget={scene === 'edit'}>
          <Glyph name="quickAdd" size={14} />
        </RoundButton>
      </View>
      <LargeControls />
      {smallControls}
    </PhoneFrame>
  );
}
