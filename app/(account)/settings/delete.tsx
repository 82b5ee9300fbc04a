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
import { useDeleteAccount, useDeletionPreview } from "@/hooks/account-settings";
import { useSignOut } from "@/hooks/accounts";
import { useContractForm } from "@/hooks/contract-form";
import { deleteMe } from "@/shared/contracts/accounts";

const whereToResolve = {
  checked_in_now: "/my-shifts",
  organisation_owes: "/org/payments",
  organisation_unsettled: "/org/dashboard",
  no_show_open: "/org/managers",
} as const;

function Confirmation(): ReactElement {
  const { t } = useTranslation();
  const { warnings } = useSignOut();
  const deletion = useDeleteAccount();
  const form = useContractForm(deleteMe.body, { defaultValues: { password: "" } });
  const submit = form.submit((body) => deletion.mutateAsync(body));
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
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return (
    <Screen
      back
      title={t("accounts.deletion.title")}
      subtitle={t("accounts.deletion.subtitle")}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>
        {(preview) => {
          const { blocker, blockedUntil, owedCents } = preview;
          return (
            <>
              {blocker && (
                <Note
                  tone="waiting"
                  title={
                    blocker === "no_show_open" && blockedUntil
                      ? t("accounts.deletion.blockedUntil", { blockedUntil, timeZone })
                      : t("accounts.deletion.blocked")
                  }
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
