import { useNavigation } from "expo-router";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Screen } from "@/components/ui/screen";
import { leaveScreen } from "@/components/ui/screen-header";
import { showToast } from "@/components/ui/toast";
import type { ContractForm } from "@/hooks/contract-form";

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  subtitle?: string;
  form: ContractForm<Values, Parsed>;
  save: (values: Values) => Promise<unknown>;
  saveLabel?: string;
  children: ReactNode;
}

/** A settings page with one Save. It closes once saved, and its Back asks before dropping a change. */
export function SettingsForm<Values extends FieldValues, Parsed>({
  form,
  save,
  saveLabel,
  children,
  ...heading
}: Props<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  const navigation = useNavigation();
  // The swipe on iOS would leave without asking.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDirty }), [navigation, isDirty]);
  const submit = form.submit(async (values) => {
    await save(values);
    showToast(t("settings.saved"), "success");
    leaveScreen();
  });
  return (
    <Screen
      {...heading}
      back={isDirty ? () => setAsking(true) : true}
      footer={
        <>
          <FormError form={form} />
          <Button label={saveLabel ?? t("settings.save")} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      {children}
      <ConfirmSheet
        visible={asking}
        title={t("settings.discard.title")}
        confirmLabel={t("settings.discard.confirm")}
        cancelLabel={t("settings.discard.cancel")}
        destructive
        onConfirm={leaveScreen}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
