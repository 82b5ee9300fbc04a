import type { ReactElement } from "react";
import { ChoiceGroup } from "./choice-group";
import { ChoiceRow } from "./choice-row";
import { Field, type FieldProps, type Option } from "./field";

type Props<Value> = FieldProps & { options: readonly Option<Value>[] };

export function RadioRows<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }): ReactElement {
  return (
    <Field {...field}>
      <ChoiceGroup role="radiogroup" label={field.label} className="gap-2">
        {options.map(({ value: own, ...words }) => (
          <ChoiceRow key={own} {...words} role="radio" checked={own === value} onPress={() => onChange(own)} />
        ))}
      </ChoiceGroup>
    </Field>
  );
}

export function CheckboxRows<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value> & { value: readonly Value[]; onChange: (value: Value[]) => void }): ReactElement {
  function toggle(own: Value): void {
    onChange(value.includes(own) ? value.filter((other) => other !== own) : [...value, own]);
  }

  return (
    <Field {...field}>
      <ChoiceGroup role="group" label={field.label} className="gap-2">
        {options.map(({ value: own, ...words }) => (
          <ChoiceRow key={own} {...words} checked={value.includes(own)} onPress={() => toggle(own)} />
        ))}
      </ChoiceGroup>
    </Field>
  );
}
