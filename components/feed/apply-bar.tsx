import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WithdrawButton } from "@/components/feed/withdraw-button";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";
import { useApply } from "@/hooks/applications";
import { useOnline } from "@/hooks/connection";
import type { OfferedShift } from "@/hooks/feed";

/** Apply, with the reason when it is disabled; or, once applied, where the application stands. */
export function ApplyBar({ shift }: { shift: OfferedShift }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { verification, credentialStatus } = useMe().professional ?? {};
  const apply = useApply();
  const { application } = shift;
  // The feed's copy of a shift has no refusal, but the profile knows this one already.
  const refusal =
    shift.refusal === undefined && verification !== "verified" ? ({ code: "not_verified" } as const) : shift.refusal;
  const refused = refusal ? t(`refusals.${refusal.code}`, { ...shift.refusal?.details }) : undefined;

  if (application?.status === "applied") {
    return (
      <>
        {refused ? (
          <Note title={t("feed.card.unavailable")} text={refused} />
        ) : (
          <Note outcome tone="good" title={t("feed.apply.sent")} text={t("feed.apply.waiting")} />
        )}
        <WithdrawButton applicationId={application.id} shift={shift} />
      </>
    );
  }

  const aboutCredential = refusal?.code === "not_verified" || refusal?.code === "credential_mismatch";
  const lapsed = credentialStatus === "expired" || credentialStatus === "suspended";
  const reason = aboutCredential && verification === "pending" && !lapsed ? t("feed.apply.pending") : refused;
  return (
    <>
      {apply.error && online && !reason && <Note tone="error" text={apply.error.message} />}
      <Button
        label={t("feed.apply.action")}
        busy={apply.isPending}
        disabled={reason !== undefined || !online}
        disabledReason={reason ?? t("feed.apply.offline")}
        onPress={() => apply.mutate({ params: { id: shift.id } })}
      />
      {aboutCredential && (
        <Button
          small
          variant="link"
          label={t("feed.apply.credentials")}
          onPress={() => router.push("/credentials")}
          className="-my-2"
        />
      )}
    </>
  );
}
