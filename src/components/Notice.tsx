import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONES } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { styles } from './Notice.styles';

interface NoticeProps {
  message: string;
  tone: 'warning' | 'danger';
}

/** A one-line warning or error beside a field. It is announced when it appears. */
export function Notice({ message, tone }: NoticeProps) {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];
  useAnnouncement(message);
  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon icon={TriangleAlert} color={content} size={16} />
      <AppText variant="control" color={content} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}
