import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ApprovalTerms, type Terms } from "@/components/review/approval-terms";
import { CaseEvidence } from "@/components/review/case-evidence";
import { CaseFrame, type CaseProps } from "@/components/review/case-frame";
import { ReasonSheet } from "@/components/review/reason-sheet";
import { Button } from "@/components/ui/button";
import { ChoiceRow } from "@/components/ui/choice-row";
import { DecisionPair } from "@/components/ui/decision-pair";
import { Note } from "@/components/ui/note";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useApproveCredential, useCouncilLookUp, useRejectCredential } from "@/hooks/credential-review";
import { useNow } from "@/hooks/now";
import { useShortcuts } from "@/hooks/shortcuts";
import { councilLookUps } from "@/shared/rules/council-look-up";
import { proposedSpecialties } from "@/shared/rules/coverage";
import { credentialDate, yearsAfter } from "@/shared/rules/credential-validity";

const stockReasons = [
  "unreadable",
  "wrongDocument",
  "nameDiffers",
  "notFound",
  "notRegular",
  "categoryDiffers",
  "duplicate",
] as const;

/** Mounted for one version of a case, so that no tick outlives what it was given for. */
export function PendingCase({ changed, ...props }: CaseProps & { changed: boolean }): ReactElement {
  const { record, shortcuts = false, onDecided } = props;
  const { id, version, identityOnly, category, professional } = record;
  const { t } = useTranslation();
  const today = credentialDate(useNow(60_000));
  const [nameMatches, setNameMatches] = useState(false);
  const [regular, setRegular] = useState(false);
  const [tried, setTried] = useState(false);
  const [rejecting, setRejecting] = useState(false);
  const [terms, setTerms] = useState<Terms>({
    specialties: proposedSpecialties(record),
    validUntil: record.validUntil ?? yearsAfter(today, 1),
    source: councilLookUps[record.councilType] ?? "",
  });
  const { lookUp, hasPage, copied } = useCouncilLookUp(record);
  const approval = useApproveCredential();
  const rejection = useRejectCredential();
  const checked = nameMatches && regular;

  function approve(): void {
    setTried(true);
    if (!checked || !terms.validUntil || approval.isPending) return;
    const { source, ...granted } = terms;
    const check = {
      nameMatches,
      standing: "regular",
      category: category ?? undefined,
      source: source.trim() || undefined,
    };
    const onSuccess = (): void => {
      showToast(t("review.approved", { name: professional.name }), "success");
      onDecided?.();
    };
    approval.mutate(
      { params: { id }, body: { ...granted, check, version } },
      { onSuccess, onError: ({ message }) => showToast(message, "error") },
    );
  }

  async function reject(reason: string): Promise<void> {
    await rejection.mutateAsync({ params: { id }, body: { reason, version } });
    showToast(t("review.rejected", { name: professional.name }), "success");
    onDecided?.();
  }

  const toggleName = (): void => setNameMatches(!nameMatches);
  const toggleStanding = (): void => setRegular(!regular);
  const askReason = (): void => setRejecting(true);
  useShortcuts({ l: lookUp, n: toggleName, s: toggleStanding, a: approve, r: askReason }, shortcuts);

  const footer = (
    <>
      {tried && !checked && <Note tone="error" text={t("review.checkFirst")} />}
      {tried && checked && !terms.validUntil && <Note tone="error" text={t("review.needsDate")} />}
      <DecisionPair
        objection={{ label: t("review.reject"), onPress: askReason }}
        approval={{ label: t("review.approve"), busy: approval.isPending, onPress: approve }}
      />
    </>
  );
  const checks = identityOnly ? "identityChecks" : "councilChecks";

  return (
    <CaseFrame {...props} footer={footer}>
      {changed && <Note tone="waiting" text={t("refusals.credential_changed")} />}
      <CaseEvidence record={record}>
        {!identityOnly && (
          <Button
            small
            variant="secondary"
            icon={hasPage ? ExternalLink : Copy}
            label={t(hasPage ? "review.lookUp" : "review.copyNumber", { council: record.councilName })}
            onPress={lookUp}
          />
        )}
        {copied && (
          <Text role="status" variant="detail" tone="good">
            {t("review.copied", { number: record.councilNumber })}
          </Text>
        )}
        <ChoiceRow label={t(`review.${checks}.name`)} checked={nameMatches} onPress={toggleName} />
        <ChoiceRow
          label={t(`review.${checks}.standing`)}
          description={category ? t("review.inCategory", { category }) : undefined}
          checked={regular}
          onPress={toggleStanding}
        />
        <ApprovalTerms credential={record} today={today} terms={terms} onChange={setTerms} />
      </CaseEvidence>
      {rejecting && (
        <ReasonSheet
          destructive
          title={t("review.rejectTitle")}
          text={t("review.rejectText")}
          confirmLabel={t("review.rejectConfirm")}
          stock={stockReasons.map((key) => ({
            label: t(`review.stock.${key}.label`),
            reason: t(`review.stock.${key}.reason`),
          }))}
          draft={`reject-${id}`}
          send={reject}
          onClose={() => setRejecting(false)}
        />
      )}
    </CaseFrame>
  );
}
