import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AllocationActions } from "@/components/applications/allocation-actions";
import { ApplicantDecision } from "@/components/applications/applicant-decision";
import { CredentialBadge } from "@/components/credentials/credential-badge";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Stars } from "@/components/ui/stars";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import type { Applicant } from "@/shared/contracts/applications";
import type { Uf } from "@/shared/rules/vocabulary";

export function ApplicantCard({ applicant, siteUf }: { applicant: Applicant; siteUf: Uf }): ReactElement {
  const { t } = useTranslation();
  const { status, allocation, credential, refusal } = applicant;
  const name = applicant.name ?? t("common.deletedPerson");

  function standing(): ReactElement | undefined {
    if (status === "applied") return refusal ? <Badge label={t("applications.unavailable")} /> : undefined;
    return <StatusBadge status={status === "declined" ? status : (allocation?.status ?? status)} />;
  }

  return (
    <Card testID="applicant">
      <CardHeading title={name} aside={standing()} />
      {credential && <CredentialBadge badge={credential} siteUf={siteUf} />}
      <View className="min-h-8 flex-row flex-wrap items-center gap-x-3">
        <Stars value={applicant.ratingAvg} count={applicant.ratingCount} />
        <Text tone="quiet">{t("applications.completedShifts", { count: applicant.completedShifts })}</Text>
        {applicant.ratingCount > 0 && (
          <Button
            label={t("applications.ratings")}
            spokenLabel={t("applications.ratingsOf", { name })}
            variant="link"
            small
            className="-mx-2"
            onPress={() => router.push(`/ratings/professional/${applicant.professionalId}`)}
          />
        )}
      </View>
      {status === "applied" ? (
        <ApplicantDecision applicant={applicant} name={name} />
      ) : (
        allocation && <AllocationActions allocation={allocation} name={name} />
      )}
    </Card>
  );
}
