import type { ReactElement } from "react";
import { Chips } from "./chips";
import { Field, type FieldProps, type Option } from "./field";

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Chips under a label, with their error. */
export function ChipsField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <Chips label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
