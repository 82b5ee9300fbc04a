import BriefcaseMedical from "lucide-react-native/icons/briefcase-medical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { credentialTitle, specialtyNames } from "@/components/credentials/wording";
import { CardHeading } from "@/components/ui/card-heading";
import { EvidenceStrip } from "@/components/ui/evidence-strip";
import { Fact } from "@/components/ui/fact";
import { Note } from "@/components/ui/note";
import { StatusBadge } from "@/components/ui/status-badge";
import { useFormat } from "@/hooks/format";
import type { Credential } from "@/shared/contracts/credentials";
import { credentialDate } from "@/shared/rules/credential-validity";

/** A card's content: the registration, where it stands, and what it lets its holder work as. */
export function CredentialSummary({ credential }: { credential: Credential }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, category, specialties, validUntil, reviewedAt, submittedAt, reason } = credential;
  const dateOf = (at: string): string => format.date(credentialDate(new Date(at)));
  const dates = [{ label: t("credentials.sentOn"), value: dateOf(submittedAt) }];
  if (reviewedAt) dates.push({ label: t("credentials.checkedOn"), value: dateOf(reviewedAt) });
  if (validUntil) dates.push({ label: t("credentials.validUntil"), value: format.date(validUntil) });
  return (
    <>
      <CardHeading
        title={credentialTitle(t, credential)}
        subtitle={category ? t(`credentials.category.${category}`) : undefined}
        aside={
          <StatusBadge status={status === "approved" ? "verified" : status} label={t(`credentials.status.${status}`)} />
        }
      />
      {status === "approved" && (
        <Fact icon={BriefcaseMedical} text={t("credentials.covers", { specialties: specialtyNames(t, specialties) })} />
      )}
      <EvidenceStrip items={dates.slice(-2)} />
      {status === "rejected" && reason ? (
        <Note tone="error" title={t("credentials.whyRejected")} text={reason} />
      ) : null}
    </>
  );
}
