import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SiteCard } from "@/components/organisations/site-card";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Loaded } from "@/components/ui/loaded";
import { Rows } from "@/components/ui/rows";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useMe } from "@/hooks/accounts";
import { useSites } from "@/hooks/organisations";
import { formatCnpj } from "@/shared/rules/cnpj";

interface SummaryStepProps {
  progress: ReactNode;
  onEditIdentity: () => void;
  onAddSite: () => void;
  onFinish: () => void;
}

export function SummaryStep({ progress, onEditIdentity, onAddSite, onFinish }: SummaryStepProps): ReactElement {
  const { t } = useTranslation();
  const { user, organisation } = useMe();
  const sites = useSites();

  return (
    <Screen
      above={progress}
      title={t("organisations.onboarding.summaryTitle")}
      subtitle={t("organisations.onboarding.summaryText")}
      footer={<Button label={t("organisations.onboarding.finish")} onPress={onFinish} />}
    >
      <Section
        title={t("organisations.onboarding.organisation")}
        link={{ label: t("organisations.onboarding.edit"), onPress: onEditIdentity }}
      >
        <Card stripe="brand">
          <Rows
            rows={[
              organisation && { label: t("organisations.legalName"), value: organisation.legalName },
              organisation && { label: t("organisations.cnpj"), value: formatCnpj(organisation.cnpj) },
              { label: t("organisations.onboarding.manager"), value: user.name },
            ]}
          />
        </Card>
      </Section>
      <Section title={t("organisations.sites.title")}>
        <Loaded query={sites} skeletons={1}>
          {() => sites.items.map((site) => <SiteCard key={site.id} site={site} />)}
        </Loaded>
        <Button variant="secondary" icon={Plus} label={t("organisations.onboarding.addSite")} onPress={onAddSite} />
      </Section>
    </Screen>
  );
}
