import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { useStyles } from './ListPicture.styles';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemList } from './parts/SystemList';
import { SystemText } from './parts/SystemText';
import { useSystemLook } from './systemLook';

export function ListPicture({ title, rows }: PictureProps<'list'>) {
  const styles = useStyles();
  const look = useSystemLook();
  const BackIcon = look.isIos ? ChevronLeft : ArrowLeft;
  const isRootScreen = title === 'Settings';
  return (
    <PhoneFrame>
      {isRootScreen ? (
        <SystemText isBold={look.isIos} size={20} style={styles.rootTitle}>
          {title}
        </SystemText>
      ) : (
        <View style={styles.titleBar}>
          <BackIcon size={17} color={look.isIos ? look.tint : look.text} />
          <SystemText
            isBold={look.isIos}
            size={look.isIos ? 12 : 16}
            style={styles.title}
          >
            {title}
          </SystemText>
        </View>
      )}
      <SystemList rows={rows} />
    </PhoneFrame>
  );
}
