import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { EVENT_RADIUS, useStyles } from './MonthPicture.styles';
import { BRAND_COLOR } from './parts/appIcons';
import { RoundButton } from './parts/controls';
import { Highlight } from './parts/Highlight';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemText } from './parts/SystemText';
import { useSystemLook, WHITE } from './systemLook';

const DAYS = Array.from({ length: 21 }, (_, index) => index + 1);

const TODO_DAY = 9;

const EVENTS_BY_DAY: Record<
  number,
  { title: string; color: string } | undefined
> = {
  4: { title: 'Yoga', color: '#8F6BD9' },
  [TODO_DAY]: { title: 'Milk', color: BRAND_COLOR },
  13: { title: 'Party', color: '#E8618C' },
  19: { title: 'Trip', color: '#3D9BE0' },
};

export function MonthPicture({ scene }: PictureProps<'month'>) {
  const styles = useStyles();
  const look = useSystemLook();
  return (
    <PhoneFrame>
      <View style={styles.titleBar}>
        <SystemText isBold size={15}>
          March
        </SystemText>
        <RoundButton size={26} color={look.card} isTarget={scene === 'filter'}>
          <SlidersHorizontal size={14} color={look.text} />
        </RoundButton>
      </View>
      <View style={styles.grid}>
        {DAYS.map(day => {
          const isTodoDay = day === TODO_DAY;
          const event =
            isTodoDay && scene === 'filter' ? undefined : EVENTS_BY_DAY[day];
          return (
            <View key={day} style={styles.day}>
              <SystemText size={9} color={look.muted}>
                {day}
              </SystemText>
              {event && (
                <View style={[styles.event, { backgroundColor: event.color }]}>
                  <SystemText isBold size={8} color={WHITE}>
                    {event.title}
                  </SystemText>
                  {isTodoDay && <Highlight radius={EVENT_RADIUS} />}
                </View>
              )}
            </View>
          );
        })}
      </View>
    </PhoneFrame>
  );
}
