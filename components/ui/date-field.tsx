import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import type { FieldProps } from "./field";
import { SystemPicker } from "./system-picker";
import { showDate } from "./typed-moment";

/** Dates are `YYYY-MM-DD`, and empty until one is chosen. `min` and `max` bound the calendar; the form's rules judge the value. */
export type DateFieldProps = FieldProps & {
  value: string;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
};

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  return (
    <SystemPicker
      {...field}
      mode="date"
      shown={value ? showDate(value) : undefined}
      opensAt={value ? parseISO(value) : new Date()}
      minimumDate={min ? parseISO(min) : undefined}
      maximumDate={max ? parseISO(max) : undefined}
      onPick={(picked) => onChange(lightFormat(picked, "yyyy-MM-dd"))}
    />
  );
}
