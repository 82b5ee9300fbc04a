import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DocumentField } from "@/components/credentials/document-field";
import { RegistrationFields } from "@/components/credentials/registration-fields";
import { UploadProgress } from "@/components/credentials/upload-progress";
import { FormError } from "@/components/forms/form-error";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useCredentialForm } from "@/hooks/credential-form";
import type { Credential } from "@/shared/contracts/credentials";

/** A new credential, or the correction, resubmission or renewal of `earlier`. */
export function CredentialEditor({ earlier }: { earlier?: Credential }): ReactElement {
  const { t } = useTranslation();
  const { form, picker, send, progress } = useCredentialForm(earlier);
  const submit = form.submit(async (values) => {
    await send(values);
    showToast(t("credentials.form.sent"), "success");
    router.dismissTo("/credentials");
  });
  const [waiting, setWaiting] = useState(false);

  async function submitWithEveryFile(): Promise<void> {
    setWaiting(true);
    if (await picker.settled()) submit();
    setWaiting(false);
  }

  const footer = (
    <>
      <FormError form={form} />
      {/* The document field may be out of sight, and cannot take the focus as a text field does. */}
      {form.formState.errors.document && <Note tone="error" text={t("credentials.form.seeDocument")} />}
      <UploadProgress progress={progress} />
      <Button
        label={t("credentials.form.send")}
        busy={waiting || progress !== undefined}
        onPress={() => void submitWithEveryFile()}
      />
    </>
  );
  return (
    <Screen
      back
      title={t(earlier ? `credentials.follow.${earlier.status}` : "credentials.add")}
      subtitle={t("credentials.form.subtitle")}
      footer={footer}
    >
      {earlier?.status === "rejected" && earlier.reason ? (
        <Note tone="error" title={t("credentials.whyRejected")} text={earlier.reason} />
      ) : null}
      <RegistrationFields form={form} />
      <DocumentField form={form} picker={picker} />
      <Note tone="reassurance" title={t("credentials.form.privateTitle")} text={t("credentials.form.privateText")} />
    </Screen>
  );
}
