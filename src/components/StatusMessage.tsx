import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { styles } from './StatusMessage.styles';

interface StatusMessageProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** An empty, finished or failed state, centered in the space that it is given. */
export function StatusMessage({
  illustration,
  title,
  message,
  children,
}: StatusMessageProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
