import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { SectionName } from '../../domain/sections';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';
import { styles } from './SectionHeading.styles';

const SECTION_TITLES: Record<SectionName, string> = {
  overdue: 'Overdue',
  today: 'Today',
  upcoming: 'Upcoming',
  done: 'Done',
};

export interface SectionControls {
  action?: { label: string; onPress: () => void };
  collapse?: { isCollapsed: boolean; onToggle: () => void };
}

interface SectionHeadingProps extends SectionControls {
  name: SectionName;
  todoCount: number;
}

export function SectionHeading({
  name,
  todoCount,
  action,
  collapse,
}: SectionHeadingProps) {
  const isOverdue = name === 'overdue';
  const title = (
    <>
      <AppText
        role="heading"
        variant="section"
        color={isOverdue ? 'danger' : 'text'}
      >
        {SECTION_TITLES[name]}
      </AppText>
      <Badge tone={isOverdue ? 'danger' : 'neutral'} text={String(todoCount)} />
    </>
  );
  return (
    <View style={styles.heading}>
      {collapse ? (
        <Touchable
          label={`${SECTION_TITLES[name]}, ${todoCount}`}
          aria-expanded={!collapse.isCollapsed}
          onPress={collapse.onToggle}
          style={styles.title}
        >
          {title}
          <Icon
            icon={collapse.isCollapsed ? ChevronRight : ChevronDown}
            color="textMuted"
            size={18}
          />
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}
