import type { ReactElement } from "react";
import { useFormState, type FieldValues, type Path } from "react-hook-form";
import type { FieldBinding } from "@/components/forms/form-field";
import { Note } from "@/components/ui/note";

function unshownMessages(errors: object, shownFields: Set<string>, prefix = ""): string[] {
  return Object.entries(errors).flatMap(([name, error]: [string, { message?: unknown } | undefined]) => {
    if (!error || shownFields.has(prefix + name)) return [];
    return typeof error.message === "string"
      ? [error.message]
      : unshownMessages(error, shownFields, `${prefix}${name}.`);
  });
}

/** Says what went wrong when no field on screen does. Put it just above the form's button. */
export function FormError<Values extends FieldValues>({
  form,
}: Pick<FieldBinding<Values, Path<Values>>, "form">): ReactElement | null {
  const { errors } = useFormState({ control: form.control });
  const [message] = unshownMessages(errors, form.shownFields);
  return message ? <Note tone="error" text={message} /> : null;
}
