import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChangedTermsNote } from "@/components/feed/changed-terms-note";
import { WithdrawButton } from "@/components/feed/withdraw-button";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";
import { useApply } from "@/hooks/applications";
import { useOnline } from "@/hooks/connection";
import type { OfferedShift } from "@/hooks/feed";
import { changedTerms } from "@/shared/rules/changed-terms";
import { scheduleOf } from "@/shared/rules/schedule";

/** Apply, with the reason when it is disabled; or, once applied, where the application stands. */
export function ApplyBar({ shift }: { shift: OfferedShift }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { verification, credentialStatus } = useMe().professional ?? {};
  const apply = useApply();
  // The screen can refresh under her thumb, so the terms that she last took in are kept apart from the latest.
  const [seen, setSeen] = useState(shift);
  const changed = changedTerms({ ...seen, ...scheduleOf(seen) }, { ...shift, ...scheduleOf(shift) });
  if (changed.length === 0 && seen.version !== shift.version) setSeen(shift);
  const { application } = shift;
  // The feed's copy of a shift has no refusal, but the profile knows this one already.
  const refusal =
    shift.refusal === undefined && verification !== "verified" ? ({ code: "not_verified" } as const) : shift.refusal;
  const refused = refusal ? t(`refusals.${refusal.code}`, { ...shift.refusal?.details }) : undefined;
  const isHersToTake = shift.invitation === "pre_confirmed" && !refusal;

  if (application?.status === "applied" && !isHersToTake) {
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

  if (changed.length > 0) {
    const acknowledge = (): void => {
      apply.reset();
      setSeen(shift);
    };
    return (
      <>
        <ChangedTermsNote changed={changed} seen={seen} shift={shift} refused={apply.isError} />
        <Button variant="secondary" label={t("feed.changed.seen")} onPress={acknowledge} />
      </>
    );
  }

  const aboutCredential = refusal?.code === "not_verified" || refusal?.code === "credential_mismatch";
  const lapsed = credentialStatus === "expired" || credentialStatus === "suspended";
  const reason = aboutCredential && verification === "pending" && !lapsed ? t("feed.apply.pending") : refused;
  return (
    <>
      {apply.error && online && !reason && <Note tone="error" text={apply.error.message} />}
      {isHersToTake && <Note tone="good" text={t("cover.yoursIfTaken")} />}
      <Button
        label={t(isHersToTake ? "cover.take" : "feed.apply.action")}
        busy={apply.isPending}
        disabled={reason !== undefined || !online}
        disabledReason={reason ?? t("feed.apply.offline")}
        onPress={() => apply.mutate({ params: { id: shift.id }, body: { version: shift.version } })}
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
