/**
 * The system picker: inline on iOS, and a date dialog followed by a time
 * dialog on Android. It is mounted while it is open. It works in wall time,
 * which is the local date and time encoded as if they were UTC.
 */
export interface DateTimePickerProps {
  wallTimeMs: number;
  is24Hour: boolean;
  isDark: boolean;
  accentColor: string;
  onChange(wallTimeMs: number): void;
  /** Android: the dialogs have closed. */
  onClose(): void;
}
