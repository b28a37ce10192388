import { createContext, useContext, type ComponentType } from 'react';
import type { DateTimePickerProps } from '../services/DateTimePickerProps';
import type { Services } from '../services/Services';

/** The services that screens call directly, because they change no stored data. */
export interface Phone extends Pick<
  Services,
  'clock' | 'device' | 'linkOpener' | 'shortcutInstaller'
> {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const PhoneContext = createContext<Phone | null>(null);

export function usePhone(): Phone {
  const phone = useContext(PhoneContext);
  if (!phone) {
    throw new Error('usePhone must be called inside PhoneContext');
  }
  return phone;
}
