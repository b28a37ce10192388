import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { styles } from './HomeScreenPictures.styles';
import { PillButton } from './parts/controls';
import { TouchPoint } from './parts/Highlight';
import { HomeApps } from './parts/HomeApps';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemList } from './parts/SystemList';
import { ListWidget } from './parts/widgets';

export function HomeScreenPicture({ scene }: PictureProps<'homeScreen'>) {
  return (
    <PhoneFrame backdrop="wallpaper">
      {scene === 'widget' && <ListWidget isAddTarget />}
      <HomeApps />
      {scene === 'hold' && <TouchPoint />}
      {(scene === 'quickAdd' || scene === 'speak') && (
        <HomeApps apps={['settings', 'jotbell', scene]} target={scene} />
      )}
    </PhoneFrame>
  );
}

export function HomeMenuPicture({ anchor, rows }: PictureProps<'homeMenu'>) {
  return (
    <PhoneFrame backdrop="wallpaper">
      {anchor === 'edit' ? (
        <View style={styles.editBar}>
          <PillButton label="Edit" />
          <PillButton label="Done" />
        </View>
      ) : (
        <HomeApps apps={['calendar', 'jotbell', 'camera', 'clock']} />
      )}
      <View style={[styles.menu, styles[anchor]]}>
        <SystemList isMenu rows={rows} />
      </View>
    </PhoneFrame>
  );
}
