import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { FormText } from "@/components/forms/form-text";
import { DeletionEffects } from "@/components/settings/deletion-effects";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useDeleteAccount, useDeletionPreview } from "@/hooks/account-settings";
import { useSignOut } from "@/hooks/accounts";
import { useContractForm } from "@/hooks/contract-form";
import { deleteMe } from "@/shared/contracts/accounts";

const whereToResolve = {
  checked_in_now: "/my-shifts",
  organisation_owes: "/org/payments",
  organisation_unsettled: "/org/dashboard",
} as const;

function Confirmation(): ReactElement {
  const { t } = useTranslation();
  const { warnings } = useSignOut();
  const deletion = useDeleteAccount();
  const form = useContractForm(deleteMe.body, { defaultValues: { password: "" } });
  const submit = form.submit(async (body) => {
    await deletion.mutateAsync(body);
    showToast(t("accounts.deletion.done"), "success");
  });
  return (
    <>
      {warnings().map((warning) => (
        <Note key={warning} tone="error" text={warning} />
      ))}
      <FormText
        form={form}
        name="password"
        label={t("accounts.deletion.password")}
        password
        autoComplete="current-password"
      />
      <FormError form={form} />
      <Button variant="objection" label={t("accounts.deletion.confirm")} busy={deletion.isPending} onPress={submit} />
    </>
  );
}

export default function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  return (
    <Screen
      back
      title={t("accounts.deletion.title")}
      subtitle={t("accounts.deletion.subtitle")}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(preview) => {
          const { blocker, owedCents } = preview;
          return (
            <>
              {blocker && (
                <Note
                  tone="waiting"
                  title={t("accounts.deletion.blocked")}
                  text={t(`refusals.${blocker}`, { owedCents })}
                  action={{
                    label: t(`accounts.deletion.resolve.${blocker}`),
                    onPress: () => router.navigate(whereToResolve[blocker]),
                  }}
                />
              )}
              <DeletionEffects preview={preview} />
              {!blocker && <Confirmation />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
