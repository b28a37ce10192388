import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusMessage } from '../../components/StatusMessage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScrollScreen header={<ScreenHeader title="Jotbell" />}>
      <StatusMessage
        illustration={<IconTile icon={CircleAlert} tone="danger" isLarge />}
        title="Something went wrong"
        message="Your to-dos are safe, and your reminders are still set."
      >
        <Button
          label="Back to my to-dos"
          onPress={() => resetErrorBoundary()}
        />
      </StatusMessage>
    </ScrollScreen>
  );
}
