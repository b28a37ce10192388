import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Picture } from '../../../guides/Picture';
import { ControlCenterPicture } from './ControlCenterPicture';
import { GalleryPicture } from './GalleryPicture';
import { HardwarePicture } from './HardwarePicture';
import { HomeMenuPicture, HomeScreenPicture } from './HomeScreenPictures';
import { ListPicture } from './ListPicture';
import { LockButtonsPicture, LockScreenPicture } from './LockScreenPictures';
import { MonthPicture } from './MonthPicture';
import { QuickSettingsPicture } from './QuickSettingsPicture';
import {
  ActionButtonChooserPicture,
  ShortcutEditorPicture,
} from './ShortcutPictures';
import { useStyles } from './StepPicture.styles';
import { VoicePicture } from './VoicePicture';
import { WebFormPicture } from './WebFormPicture';

function renderPicture(picture: Picture): ReactElement {
  switch (picture.kind) {
    case 'list':
      return <ListPicture {...picture} />;
    case 'webForm':
      return <WebFormPicture {...picture} />;
    case 'shortcutEditor':
      return <ShortcutEditorPicture {...picture} />;
    case 'hardware':
      return <HardwarePicture {...picture} />;
    case 'controlCenter':
      return <ControlCenterPicture {...picture} />;
    case 'quickSettings':
      return <QuickSettingsPicture {...picture} />;
    case 'gallery':
      return <GalleryPicture {...picture} />;
    case 'lockScreen':
      return <LockScreenPicture {...picture} />;
    case 'lockButtons':
      return <LockButtonsPicture {...picture} />;
    case 'homeScreen':
      return <HomeScreenPicture {...picture} />;
    case 'homeMenu':
      return <HomeMenuPicture {...picture} />;
    case 'voice':
      return <VoicePicture {...picture} />;
    case 'month':
      return <MonthPicture {...picture} />;
    case 'actionButtonChooser':
      return <ActionButtonChooserPicture />;
  }
}

/** Hidden from screen readers, because the step's text carries the same information. */
export function StepPicture({ picture }: { picture: Picture }) {
  const styles = useStyles();
  return (
    <View aria-hidden testID="step-picture" style={styles.stage}>
      {renderPicture(picture)}
    </View>
  );
}
