import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { styles } from './GalleryPicture.styles';
import { AppIcon, Glyph } from './parts/AppIcon';
import {
  PillButton,
  RoundButton,
  SearchField,
  SystemSheet,
} from './parts/controls';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemText } from './parts/SystemText';
import { ListWidget, NextWidget } from './parts/widgets';
import { useSystemLook } from './systemLook';

export function GalleryPicture({ scene }: PictureProps<'gallery'>) {
  const look = useSystemLook();
  const hasAddButton = scene === 'listWidget' || !look.isIos;
  return (
    <PhoneFrame backdrop="wallpaper">
      <SystemSheet>
        {scene === 'control' && <SearchField />}
        <View style={styles.appName}>
          <AppIcon name="jotbell" size={18} />
          <SystemText isBold>Jotbell</SystemText>
        </View>
        {scene === 'listWidget' && <ListWidget />}
        {scene === 'nextWidget' && <NextWidget />}
        <View style={styles.item}>
          {scene === 'control' && (
            <RoundButton isTarget size={44} color={look.fill}>
              <Glyph name="quickAdd" size={22} color={look.text} />
            </RoundButton>
          )}
          {scene !== 'listWidget' && (
            <SystemText size={11}>
              {scene === 'control' ? 'Add to-do' : 'Next to-do'}
            </SystemText>
          )}
          {hasAddButton && (
            <PillButton
              isFilled
              isTarget
              label={look.isIos ? '+  Add Widget' : '+  Add'}
            />
          )}
        </View>
      </SystemSheet>
    </PhoneFrame>
  );
}
