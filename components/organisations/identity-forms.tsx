import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { codeKeyboard } from "@/components/forms/keyboards";
import { Button } from "@/components/ui/button";
import { useMe } from "@/hooks/accounts";
import { useContractForm } from "@/hooks/contract-form";
import { useAcceptInvite, useCreateOrganisation, useRenameOrganisation } from "@/hooks/organisations";
import { acceptInvite, createOrganisation } from "@/shared/contracts/organisations";
import { formatCnpj } from "@/shared/rules/cnpj";

/** Registers the organisation or, on coming back to this step, corrects its name. */
export function RegisterForm({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const create = useCreateOrganisation();
  const rename = useRenameOrganisation();
  const form = useContractForm(createOrganisation.body, {
    defaultValues: {
      legalName: organisation?.legalName ?? "",
      cnpj: organisation ? formatCnpj(organisation.cnpj) : "",
    },
    draft: organisation ? undefined : "new-organisation",
  });
  const submit = form.submit(async (body) => {
    if (!organisation) await create.mutateAsync({ body });
    else if (body.legalName !== organisation.legalName) {
      await rename.mutateAsync({ params: { id: organisation.id }, body: { legalName: body.legalName } });
    }
    onDone();
  });

  return (
    <>
      <FormText form={form} name="legalName" label={t("organisations.legalName")} autoCapitalize="words" />
      <FormText
        form={form}
        name="cnpj"
        label={t("organisations.cnpj")}
        hint={t(organisation ? "organisations.onboarding.cnpjFixed" : "organisations.onboarding.cnpjHint")}
        editable={!organisation}
        onSubmitEditing={submit}
        {...codeKeyboard}
      />
      <FormError form={form} />
      <Button label={t("organisations.next")} busy={create.isPending || rename.isPending} onPress={submit} />
    </>
  );
}

export function JoinForm({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const accept = useAcceptInvite();
  const form = useContractForm(acceptInvite.body, { defaultValues: { code: "" } });
  const submit = form.submit(async (body) => {
    await accept.mutateAsync({ body });
    onDone();
  });

  return (
    <>
      <FormText
        form={form}
        name="code"
        label={t("organisations.onboarding.code")}
        hint={t("organisations.onboarding.codeHint")}
        onSubmitEditing={submit}
        {...codeKeyboard}
      />
      <FormError form={form} />
      <Button label={t("organisations.onboarding.joinAction")} busy={accept.isPending} onPress={submit} />
    </>
  );
}
