import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { credentialTitle } from "@/components/credentials/wording";
import { MeasureButton } from "@/components/review/measure-button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Note } from "@/components/ui/note";
import { StatusBadge } from "@/components/ui/status-badge";
import { Text } from "@/components/ui/text";
import type { ListedOrganisation, ListedProfessional } from "@/shared/contracts/directory";
import { formatCnpj } from "@/shared/rules/cnpj";

export function ProfessionalEntry({
  person,
  onPress,
}: {
  person: ListedProfessional;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const held = new Set(person.credentials.map((credential) => credentialTitle(t, credential)));
  return (
    <Card onPress={onPress}>
      <CardHeading title={person.name} aside={<StatusBadge status={person.standing} />} />
      <Text tone="quiet">{person.email}</Text>
      <Text tone="quiet">{[...held].join(" · ") || t("review.nothingSent")}</Text>
    </Card>
  );
}

export function OrganisationEntry({ organisation }: { organisation: ListedOrganisation }): ReactElement {
  const { t } = useTranslation();
  const { id, legalName, cnpj, suspendedAt, reason, appeal } = organisation;
  const measure = suspendedAt ? "reinstateOrganisation" : "suspendOrganisation";
  return (
    <Card>
      <CardHeading
        title={legalName}
        subtitle={formatCnpj(cnpj)}
        aside={suspendedAt && <StatusBadge status="suspended" label={t("review.organisationSuspended")} />}
      />
      {reason ? <Text>{reason}</Text> : null}
      {appeal ? <Note tone="waiting" title={t("review.appeal")} text={appeal} /> : null}
      <MeasureButton key={measure} measure={measure} id={id} name={legalName} />
    </Card>
  );
}
