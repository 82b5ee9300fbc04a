import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import type { EditorForm } from "@/components/shifts/editor-values";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Text } from "@/components/ui/text";
import { View } from "@/components/ui/view";
import { useOnline } from "@/hooks/connection";

interface Props {
  form: EditorForm;
  isPublished: boolean;
  shiftCount: number;
  /** How many applications saving would withdraw. */
  withdrawn: number;
  onSave: (publish: boolean) => void;
}

export function EditorFooter({ form, isPublished, shiftCount: count, withdrawn, onSave }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { errors, isSubmitting, isSubmitted } = useFormState({ control: form.control });
  const [publishing, setPublishing] = useState(false);
  // The field at fault may have scrolled out of sight.
  const hasFieldErrors = isSubmitted && Object.keys(errors).some((name) => form.shownFields.has(name));

  function button(publish: boolean, label: string, variant: "primary" | "secondary"): ReactElement {
    return (
      <Button
        label={label}
        variant={variant}
        className="grow"
        busy={isSubmitting && publishing === publish}
        disabled={!online || (isSubmitting && publishing !== publish)}
        onPress={() => {
          setPublishing(publish);
          onSave(publish);
        }}
      />
    );
  }

  return (
    <>
      {withdrawn > 0 && !isSubmitting && (
        <Note tone="waiting" text={t("shifts.editor.withdraws", { count: withdrawn })} />
      )}
      {hasFieldErrors && (
        <Text variant="label" tone="bad" center>
          {t("refusals.invalid")}
        </Text>
      )}
      <FormError form={form} />
      <View className="flex-row flex-wrap gap-2.5">
        {isPublished ? (
          button(false, t("shifts.editor.save"), "primary")
        ) : (
          <>
            {button(false, t("shifts.editor.saveDraft", { count }), "secondary")}
            {button(true, t("shifts.editor.publish", { count }), "primary")}
          </>
        )}
      </View>
      {!online && (
        <Text variant="label" tone="quiet" center>
          {t("shifts.offline")}
        </Text>
      )}
    </>
  );
}
