export interface PickerProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`; empty when nothing is chosen. */
  value: string;
  onChange(value: string): void;
  /** Dates only. */
  min?: string;
  max?: string;
}
