import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import type { GuideId } from '../../domain/guideIds';
import { getGuide, getMissingVersion } from '../../guides/getGuide';
import { usePhone } from '../../hooks/usePhone';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { formatCount } from '../../utils/formatCount';
import { useStyles } from './GuideCard.styles';

/** Above this font scale, a title's longest word no longer fits in half a row. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface GuideCardProps {
  guideId: GuideId;
  icon: LucideIcon;
  /** Fills the row, and shows the guide's summary instead of its step count. */
  isWide?: boolean;
}

export function GuideCard({ guideId, icon, isWide }: GuideCardProps) {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { device } = usePhone();
  const { fontScale } = useWindowDimensions();
  const guide = getGuide(guideId, device.platform);
  const missingVersion = getMissingVersion(guide, device.systemVersion);
  const description = isWide
    ? guide.summary
    : formatCount(guide.steps.length, 'step');
  const caption = missingVersion ? `Needs ${missingVersion.name}` : description;
  const isFullRow = isWide || fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <Touchable
      label={`${guide.title}, ${caption}`}
      onPress={() => navigation.navigate('Guide', { guideId })}
      style={[styles.card, isFullRow && styles.fullRow]}
    >
      <IconTile icon={icon} tone={missingVersion ? 'neutral' : 'accent'} />
      <View style={styles.texts}>
        <AppText variant="row">{guide.title}</AppText>
        <AppText variant="metadata" color="textMuted">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}
