import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import type { Team } from "@/shared/contracts/teams";
import { formatCnpj } from "@/shared/rules/cnpj";

export function TeamCard({ team, children }: { team: Team; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeading title={team.legalName} subtitle={`${t("organisations.cnpj")} ${formatCnpj(team.cnpj)}`} />
      {children}
    </Card>
  );
}
