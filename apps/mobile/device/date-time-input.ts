export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** "YYYY-MM-DD" for a date, "HH:mm" for a time. */
  value: string;
  onChange: (value: string) => void;
  hasError?: boolean;
}
