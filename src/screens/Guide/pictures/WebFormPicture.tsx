import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { PillButton, RoundButton } from './parts/controls';
import { Highlight } from './parts/Highlight';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemText } from './parts/SystemText';
import { useSystemLook } from './systemLook';
import { FIELD_RADIUS, useStyles } from './WebFormPicture.styles';

export function WebFormPicture({
  title,
  fields,
  button,
}: PictureProps<'webForm'>) {
  const styles = useStyles();
  const look = useSystemLook();
  return (
    <PhoneFrame>
      <View style={styles.addressBar}>
        <Lock size={9} color={look.muted} strokeWidth={3} />
        <SystemText size={10}>calendar.google.com</SystemText>
      </View>
      <View style={styles.page}>
        <SystemText size={14}>{title}</SystemText>
        {fields.map(({ label, value, isRemovable, isTarget }) => (
          <View key={label} style={styles.fieldRow}>
            <View style={styles.field}>
              <SystemText size={9} color={look.muted}>
                {label}
              </SystemText>
              <SystemText>{value}</SystemText>
              {isTarget && !isRemovable && <Highlight radius={FIELD_RADIUS} />}
            </View>
            {isRemovable && (
              <RoundButton size={26} color={look.card} isTarget={isTarget}>
                <X size={15} color={look.text} />
              </RoundButton>
            )}
          </View>
        ))}
        <View style={styles.fieldRow}>
          <PillButton isFilled label={button} />
        </View>
      </View>
    </PhoneFrame>
  );
}
