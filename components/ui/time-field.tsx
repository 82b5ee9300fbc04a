import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import type { FieldProps } from "./field";
import { SystemPicker } from "./system-picker";

/** Times are `HH:mm` on the 24-hour clock, and empty until one is chosen. */
export type TimeFieldProps = FieldProps & { value: string; onChange: (time: string) => void };

// The picker wants a whole date. No zone changed its clocks on this one, so it has every time.
const PLAIN_DAY = "2024-01-10";

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  return (
    <SystemPicker
      {...field}
      mode="time"
      shown={value || undefined}
      opensAt={parseISO(`${PLAIN_DAY}T${value || "07:00"}`)}
      onPick={(picked) => onChange(lightFormat(picked, "HH:mm"))}
    />
  );
}
