import { useState } from "react";
import { z } from "zod";
import { useContractForm, type ContractForm } from "@/hooks/contract-form";
import { useDocumentPicker, type DocumentPicker } from "@/hooks/picked-files";
import { refreshTopics } from "@/hooks/requests";
import { upload } from "@/lib/api/upload";
import { forgetFile } from "@/lib/device/files/file-store";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { documentLimits, submitCredential, type Credential } from "@/shared/contracts/credentials";
import { reportRefusal } from "@/shared/contracts/fields";

const document = z.array(z.custom<PickedFile>()).superRefine((files, context) => {
  if (files.length === 0) reportRefusal(context, { code: "document_needed" });
});
const schema = z.intersection(submitCredential.body, z.object({ document }));

export type CredentialValues = z.input<typeof schema>;
export type CredentialForm = ContractForm<CredentialValues>;

interface CredentialSender {
  form: CredentialForm;
  picker: DocumentPicker;
  send: (values: CredentialValues) => Promise<void>;
  /** From 0 to 1, while the files are on their way. */
  progress?: number;
}

/** The form of a new credential, or of one that follows `earlier`. Its values and files survive the app being killed. */
export function useCredentialForm(earlier?: Credential): CredentialSender {
  const [progress, setProgress] = useState<number>();
  const form = useContractForm(schema, {
    draft: `credential-${earlier?.id ?? "new"}`,
    defaultValues: {
      councilType: earlier?.councilType,
      councilNumber: earlier?.numberAsTyped ?? "",
      councilUf: earlier?.councilUf ?? "",
      category: earlier?.category ?? "",
      replaces: earlier?.id,
      document: [],
    },
  });

  const picker = useDocumentPicker(
    () => form.getValues("document"),
    (files) => {
      form.setValue("document", files);
      form.clearErrors("document");
    },
    documentLimits.maxFiles,
  );

  async function send({ document: files, ...body }: CredentialValues): Promise<void> {
    setProgress(0);
    try {
      await upload(submitCredential, { body }, files, setProgress);
      for (const { id } of files) void forgetFile(id);
      await refreshTopics(["me", "credentials"]);
    } finally {
      setProgress(undefined);
    }
  }

  return { form, picker, send, progress };
}
