import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { NeighbourhoodField, SiteKindField, siteForm, valuesOf } from "@/components/organisations/site-fields";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Text } from "@/components/ui/text";
import { useContractForm } from "@/hooks/contract-form";
import { useSites, useUpdateSite } from "@/hooks/organisations";
import type { Site } from "@/shared/contracts/organisations";

function Question({ site, others }: { site: Site; others: number }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateSite();
  const form = useContractForm(siteForm, { defaultValues: valuesOf(site) });
  const save = form.submit(({ kind, neighbourhood }) =>
    update.mutateAsync({ params: { id: site.id }, body: { kind, neighbourhood } }),
  );
  return (
    <Card stripe="waiting" testID="site-kind-question">
      <CardHeading title={t("organisations.kind.question", { name: site.name })} subtitle={site.address} />
      <Text tone="quiet">{t("organisations.kind.why")}</Text>
      <SiteKindField form={form} />
      <NeighbourhoodField form={form} />
      <FormError form={form} />
      <Button label={t("organisations.kind.save")} busy={update.isPending} onPress={save} />
      {others > 0 && (
        <Text variant="detail" tone="quiet" center>
          {t("organisations.kind.others", { count: others })}
        </Text>
      )}
    </Card>
  );
}

/** Asks whether a site from before there were kinds is a patient's home. It shows nothing once that is answered. */
export function SiteKindQuestion({ site }: { site: Site }): ReactElement | null {
  return site.kindUnanswered ? <Question key={site.id} site={site} others={0} /> : null;
}

/** The same question for each of the organisation's sites, one after another. */
export function UnansweredSites(): ReactElement | null {
  const [site, ...others] = useSites().items.filter(({ kindUnanswered }) => kindUnanswered);
  return site ? <Question key={site.id} site={site} others={others.length} /> : null;
}
