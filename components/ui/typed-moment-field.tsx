import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldProps } from "./field";
import { TextField } from "./text-field";

type Props = FieldProps & {
  value: string;
  onChange: (value: string) => void;
  shown: string;
  read: (text: string) => string;
  placeholder: string;
  unreadable: string;
  accessory?: ReactNode;
};

/** A browser's own date and time fields follow its language, and may put the month first or ask for AM and PM. This one never does. */
export function TypedMomentField({ value, onChange, shown, read, unreadable, error, ...field }: Props): ReactElement {
  const [typed, setTyped] = useState<string>();
  const [focused, setFocused] = useState(false);
  // Typed text stands while it is being edited or corrected, and gives way to a value set from outside.
  const draft = typed !== undefined && read(typed) === (value || "") && (focused || !value) ? typed : undefined;
  return (
    <TextField
      {...field}
      inputMode="numeric"
      autoComplete="off"
      value={draft ?? shown}
      error={draft && !focused ? unreadable : error}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        if (value) setTyped(undefined);
      }}
    />
  );
}
