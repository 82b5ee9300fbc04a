import { useEffect, type ReactElement } from "react";
import { useController, type FieldValues, type Path, type PathValue, type RefCallBack } from "react-hook-form";
import type { ContractForm } from "@/hooks/contract-form";

export interface FieldBinding<Values extends FieldValues, Name extends Path<Values>> {
  form: Pick<ContractForm<Values>, "control" | "shownFields">;
  name: Name;
}

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  focusRef: RefCallBack;
}

interface Props<Values extends FieldValues, Name extends Path<Values>> extends FieldBinding<Values, Name> {
  /** Spread `field` on any field of the design system. */
  children: (field: BoundField<PathValue<Values, Name>>) => ReactElement;
}

export function FormField<Values extends FieldValues, Name extends Path<Values>>({
  form: { control, shownFields },
  name,
  children,
}: Props<Values, Name>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [name, shownFields]);
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  });
}
