export const DATE_FORMAT = 'YYYY-MM-DD';
export const TIME_FORMAT = 'HH:mm';

/** A picker is mounted while it is open. Values are wall-clock text without a time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** In `DATE_FORMAT` or `TIME_FORMAT`, according to `mode`. */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
