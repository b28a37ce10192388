import { View } from 'react-native';
import type { PictureProps } from '../../../guides/Picture';
import { AppIcon, Glyph } from './parts/AppIcon';
import { RoundButton } from './parts/controls';
import { Highlight } from './parts/Highlight';
import { HomeApps } from './parts/HomeApps';
import { PhoneFrame } from './parts/PhoneFrame';
import { SystemText } from './parts/SystemText';
import { useSystemLook, WHITE } from './systemLook';
import { CARD_RADIUS, useStyles } from './VoicePicture.styles';

function Siri({ speech, isTarget }: { speech: string; isTarget: boolean }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.transcript}>
        <SystemText isBold size={13} color={WHITE}>
          {speech}
        </SystemText>
        {isTarget && <Highlight />}
      </View>
      <View style={styles.siriOrb} />
    </>
  );
}

function SpeechRecognizer({ speech }: { speech: string }) {
  const styles = useStyles();
  const look = useSystemLook();
  return (
    <View style={styles.recognizer}>
      <SystemText size={11} color={look.muted}>
        What's the to-do?
      </SystemText>
      <RoundButton isTarget size={46} color={look.tint}>
        <Glyph name="speak" size={22} color={look.onTint} />
      </RoundButton>
      <SystemText size={14}>{speech}</SystemText>
    </View>
  );
}

export function VoicePicture({ speech, reply }: PictureProps<'voice'>) {
  const styles = useStyles();
  const { isIos } = useSystemLook();
  return (
    <PhoneFrame backdrop="wallpaper" edge="bottom">
      {!(speech && reply) && <HomeApps />}
      {reply && (
        <View style={styles.reply}>
          <AppIcon name="jotbell" size={24} />
          <SystemText isBold>{reply}</SystemText>
          <Highlight radius={CARD_RADIUS} />
        </View>
      )}
      {speech &&
        (isIos ? (
          <Siri speech={speech} isTarget={!reply} />
        ) : (
          <SpeechRecognizer speech={speech} />
        ))}
    </PhoneFrame>
  );
}
