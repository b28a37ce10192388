import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Group, GroupLabel } from '../../components/Group';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { GuideCard } from './GuideCard';
import { styles } from './SetupScreen.styles';

function CardSection({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View>
      <GroupLabel>{label}</GroupLabel>
      <View style={styles.grid}>{children}</View>
    </View>
  );
}

export function SetupScreen() {
  return (
    <ScrollScreen
      isTab
      header={
        <ScreenHeader title="Setup" subtitle="Add a to-do from anywhere." />
      }
    >
      <CardSection label="Shortcuts">
        <GuideCard guideId="actionButton" icon={Smartphone} />
        <GuideCard guideId="backTap" icon={Pointer} />
        <GuideCard guideId="controlCenter" icon={SlidersHorizontal} />
        <GuideCard guideId="lockButton" icon={Lock} />
        <GuideCard guideId="voice" icon={Mic} isWide />
      </CardSection>
      <CardSection label="Widgets">
        <GuideCard guideId="homeWidget" icon={LayoutGrid} />
        <GuideCard guideId="lockWidget" icon={Clock} />
      </CardSection>
      <CardSection label="Calendars">
        <GuideCard guideId="googleCalendar" icon={Calendar} />
        <GuideCard guideId="timeTree" icon={Users} />
      </CardSection>
      <Group
        label="Other apps"
        footnote="Any shortcut or automation app can open this link to start Quick Add."
      >
        <Row icon={ExternalLink} title="Link">
          <AppText selectable variant="control" color="accentStrong">
            jotbell://add
          </AppText>
        </Row>
      </Group>
    </ScrollScreen>
  );
}
