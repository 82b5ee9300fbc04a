import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CredentialHistory } from "@/components/credentials/credential-history";
import { CredentialSummary } from "@/components/credentials/credential-summary";
import { DocumentViewer } from "@/components/credentials/document-viewer";
import { credentialTitle } from "@/components/credentials/wording";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { View } from "@/components/ui/view";
import { useRemoveCredential } from "@/hooks/credentials";
import { useNow } from "@/hooks/now";
import type { CredentialRecord } from "@/shared/contracts/credentials";
import { daysLeft, reminderDays } from "@/shared/rules/credential-validity";

const hourMs = 3_600_000;

function RemoveButton({ credential }: { credential: CredentialRecord }): ReactElement {
  const { t } = useTranslation();
  const remove = useRemoveCredential();
  const [asking, setAsking] = useState(false);
  const name = credentialTitle(t, credential);
  return (
    <>
      <Button
        small
        variant="link"
        label={t("credentials.remove.action")}
        spokenLabel={t("credentials.form.remove", { name })}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        destructive
        visible={asking}
        title={t("credentials.remove.title", { name })}
        text={t(credential.status === "approved" ? "credentials.remove.inForce" : "credentials.remove.text")}
        confirmLabel={t("credentials.remove.confirm")}
        busy={remove.isPending}
        error={remove.error?.message}
        onConfirm={() => remove.mutate({ params: { id: credential.id } }, { onSuccess: () => setAsking(false) })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function CredentialCard({
  credential,
  locked,
  removable,
}: {
  credential: CredentialRecord;
  locked: boolean;
  removable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow(hourMs);
  const [shown, setShown] = useState<"history" | "document">();
  const { id, status, validUntil, renewing } = credential;
  const days = status === "approved" && validUntil ? daysLeft(validUntil, now) : Infinity;
  const endsSoon = days <= reminderDays[0];
  const needsAction = endsSoon || status === "rejected" || status === "expired";

  return (
    <Card>
      <CredentialSummary credential={credential} />
      {status === "pending" && <Note tone="waiting" text={t("credentials.waiting")} />}
      {status === "expired" && <Note tone="error" text={t("credentials.expired")} />}
      {renewing && <Note text={t("credentials.renewing")} />}
      {endsSoon && !renewing && (
        <Note tone="waiting" text={days > 0 ? t("credentials.endsIn", { count: days }) : t("credentials.endsToday")} />
      )}
      {!locked && !renewing && (
        <Button
          small
          variant={needsAction ? "primary" : "secondary"}
          label={t(`credentials.follow.${status}`)}
          onPress={() => router.push(`/credentials/new?from=${id}`)}
        />
      )}
      <View className="flex-row flex-wrap justify-around">
        <Button small variant="link" label={t("credentials.document")} onPress={() => setShown("document")} />
        <Button small variant="link" label={t("credentials.history")} onPress={() => setShown("history")} />
        {removable && !locked && <RemoveButton credential={credential} />}
      </View>
      <Sheet
        visible={shown !== undefined}
        title={t(`credentials.${shown ?? "history"}`)}
        onClose={() => setShown(undefined)}
      >
        {shown === "document" ? (
          <DocumentViewer credential={credential} />
        ) : (
          <CredentialHistory acts={credential.history} />
        )}
      </Sheet>
    </Card>
  );
}
