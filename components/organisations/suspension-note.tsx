import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/review/reason-sheet";
import { Note } from "@/components/ui/note";
import { useMe } from "@/hooks/accounts";
import { useAppealSuspension } from "@/hooks/organisations";
import { credentialDate } from "@/shared/rules/credential-validity";

const dateOf = (at: string): string => credentialDate(new Date(at));

/** Why the manager's organisation is suspended, and what to do. It shows nothing for one that is not. */
export function SuspensionNote(): ReactElement | null {
  const { t } = useTranslation();
  const { organisation } = useMe();
  const appeal = useAppealSuspension();
  const [asking, setAsking] = useState(false);
  if (!organisation?.suspendedAt) return null;
  const { id, suspendedAt, suspensionReason: reason, appealedAt } = organisation;
  const paragraphs = [
    reason && t("organisations.suspension.reason", { suspendedAt: dateOf(suspendedAt), reason }),
    t("organisations.suspension.effect"),
    appealedAt
      ? t("organisations.suspension.asked", { appealedAt: dateOf(appealedAt) })
      : t("organisations.suspension.next"),
  ];
  return (
    <>
      <Note
        tone="error"
        title={t("organisations.suspension.title")}
        text={paragraphs.filter(Boolean).join("\n\n")}
        action={{ label: t("organisations.suspension.ask"), onPress: () => setAsking(true) }}
      />
      {asking && (
        <ReasonSheet
          title={t("organisations.suspension.ask")}
          text={t("organisations.suspension.askText")}
          confirmLabel={t("organisations.suspension.send")}
          draft="appeal"
          send={(typed) => appeal.mutateAsync({ params: { id }, body: { reason: typed } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
