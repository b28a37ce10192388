import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { PhoneQuery } from '../hooks/usePhoneQuery';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { StatusMessage } from './StatusMessage';

interface PhoneQueryViewProps<T> {
  query: PhoneQuery<T>;
  /** What is being read, such as "your calendars". */
  subject: string;
  children: (value: T) => ReactNode;
}

/** Shows a query's loading and failed states, or `children` once it has a value. */
export function PhoneQueryView<T>({
  query,
  subject,
  children,
}: PhoneQueryViewProps<T>) {
  const { result, reload } = query;
  switch (result.status) {
    case 'loading':
      return <Spinner label={`Checking ${subject}`} />;
    case 'ready':
      return children(result.value);
    case 'failed':
      return (
        <StatusMessage
          illustration={<IconTile icon={CircleAlert} tone="danger" isLarge />}
          title={`Couldn't check ${subject}`}
          message="Your phone didn't answer."
        >
          <Button label="Retry" onPress={reload} />
        </StatusMessage>
      );
  }
}
