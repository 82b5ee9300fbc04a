import type { ComponentProps, ReactElement } from "react";
import type { FieldValues, Path, PathValue } from "react-hook-form";
import { FormField, type FieldBinding } from "@/components/forms/form-field";
import { TextField } from "@/components/ui/text-field";

type Props<Values extends FieldValues> = FieldBinding<Values, Path<Values>> &
  Omit<ComponentProps<typeof TextField>, "value" | "onChangeText" | "error" | "focusRef">;

export function FormText<Values extends FieldValues>({ form, name, ...props }: Props<Values>): ReactElement {
  return (
    <FormField form={form} name={name}>
      {({ value, onChange, error, focusRef }) => (
        <TextField
          {...props}
          focusRef={focusRef}
          value={String(value ?? "")}
          onChangeText={(text) => onChange(text as PathValue<Values, Path<Values>>)}
          error={error}
        />
      )}
    </FormField>
  );
}
