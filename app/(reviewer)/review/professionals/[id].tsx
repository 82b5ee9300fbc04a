import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CredentialHistory } from "@/components/credentials/credential-history";
import { CredentialSummary } from "@/components/credentials/credential-summary";
import { specialtyNames } from "@/components/credentials/wording";
import { MeasureButton } from "@/components/review/measure-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Rows } from "@/components/ui/rows";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { StatusBadge } from "@/components/ui/status-badge";
import { useDossier } from "@/hooks/directory";
import type { Dossier } from "@/shared/contracts/directory";
import { formatCpf } from "@/shared/rules/cpf";
import { formatPhone } from "@/shared/rules/phone";

function Account({ person }: { person: Dossier }): ReactElement {
  const { t } = useTranslation();
  const { id, name, suspendedAt, verification, credentials, history } = person;
  const measure = suspendedAt ? "reinstateProfessional" : "suspendProfessional";
  return (
    <>
      <Card>
        <Rows
          rows={[
            { label: t("review.status"), value: <StatusBadge status={person.standing} /> },
            { label: t("onboarding.cpf"), value: formatCpf(person.cpf) },
            { label: t("onboarding.phone"), value: formatPhone(person.phone) },
            { label: t("review.wants"), value: specialtyNames(t, person.specialties) },
          ]}
        />
      </Card>
      {verification === "verified" && <MeasureButton measure="recheckProfessional" id={id} name={name} />}
      <MeasureButton key={measure} measure={measure} id={id} name={name} />
      <Section title={t("credentials.title")} subtitle={credentials.length === 0 ? t("review.nothingSent") : undefined}>
        {credentials.map((credential) => (
          <Card key={credential.id}>
            <CredentialSummary credential={credential} />
            <Button
              small
              variant="secondary"
              label={t("review.openCase")}
              onPress={() => router.push(`/review/credentials/${credential.id}`)}
            />
          </Card>
        ))}
      </Section>
      {history.length > 0 && (
        <Section title={t("credentials.history")}>
          <CredentialHistory acts={history} />
        </Section>
      )}
    </>
  );
}

export default function ProfessionalAccount(): ReactElement {
  const { t } = useTranslation();
  const query = useDossier(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      back
      title={query.data?.name ?? t("common.role.professional")}
      subtitle={query.data?.email}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(person) => <Account person={person} />}</Loaded>
    </Screen>
  );
}
