import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Pencil from 'lucide-react-native/icons/pencil';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { Glyph } from './parts/AppIcon';
import { RoundButton } from './parts/controls';
import { Highlight } from './parts/Highlight';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemText } from './parts/SystemText';
import { TILE_RADIUS, useStyles } from './QuickSettingsPicture.styles';
import { useSystemLook } from './systemLook';

interface TileProps {
  icon: LucideIcon;
  label: string;
  isOn?: boolean;
  isTarget?: boolean;
}

function Tile({ icon: TileIcon, label, isOn, isTarget }: TileProps) {
  const styles = useStyles();
  const look = useSystemLook();
  const color = isOn ? look.onTint : look.text;
  return (
    <View style={[styles.tile, isOn && styles.tileOn]}>
      <TileIcon size={15} color={color} />
      <SystemText isBold size={10.5} color={color}>
        {label}
      </SystemText>
      {isTarget && <Highlight radius={TILE_RADIUS} />}
    </View>
  );
}

export function QuickSettingsPicture({ scene }: PictureProps<'quickSettings'>) {
  const styles = useStyles();
  const look = useSystemLook();
  const addTile = <Tile isTarget icon={Plus} label="Add to-do" />;
  const planeTile = <Tile icon={Plane} label="Airplane" />;
  const lastTile = {
    edit: planeTile,
    drag: <View style={styles.emptySlot} />,
    tile: addTile,
  }[scene];
  return (
    <PhoneFrame backdrop="shade">
      {scene === 'drag' ? (
        <SystemText size={16}>Edit tiles</SystemText>
      ) : (
        <View style={styles.brightness}>
          <View style={styles.brightnessLevel}>
            <Glyph name="display" size={14} color={look.onTint} />
          </View>
        </View>
      )}
      <View style={styles.grid}>
        <Tile isOn icon={Wifi} label="Internet" />
        <Tile isOn icon={Bluetooth} label="Bluetooth" />
        <Tile icon={Flashlight} label="Flashlight" />
        {lastTile}
      </View>
      {scene === 'drag' ? (
        <View style={styles.unusedTiles}>
          {planeTile}
          <View style={styles.draggedTile}>{addTile}</View>
        </View>
      ) : (
        <View style={styles.footer}>
          <RoundButton size={26} color={look.card} isTarget={scene === 'edit'}>
            <Pencil size={13} color={look.text} />
          </RoundButton>
          <RoundButton size={26} color={look.card}>
            <Glyph name="settings" size={14} color={look.text} />
          </RoundButton>
        </View>
      )}
    </PhoneFrame>
  );
}
