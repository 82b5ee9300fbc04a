import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useEffect, useReducer, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { SiteFacts } from "@/components/organisations/site-card";
import {
  ProposalNote,
  SiteDetailFields,
  siteForm,
  SitePointFields,
  valuesOf,
} from "@/components/organisations/site-fields";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DecisionPair } from "@/components/ui/decision-pair";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useContractForm } from "@/hooks/contract-form";
import { useDraft } from "@/hooks/draft";
import { useUpdateSite } from "@/hooks/organisations";
import { useProposePoint } from "@/hooks/places";
import type { Site } from "@/shared/contracts/organisations";
import { samePoint } from "@/shared/rules/coordinates";
import { sameWords } from "@/shared/rules/plain-words";

interface Props {
  site: Site;
  onSaved: () => void;
}

function SiteForm({ site, onSaved, reopen }: Props & { reopen: () => void }): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateSite();
  const propose = useProposePoint();
  const draft = `site-${site.id}`;
  const [restored] = useDraft<object | undefined>(draft, undefined);
  const [opened] = useState(() => valuesOf(site));
  // A draft that does not say which version it was typed on is taken as stale.
  const form = useContractForm(siteForm, { defaultValues: { ...opened, ...(restored && { version: 0 }) }, draft });
  const values = useWatch({ control: form.control }) as typeof opened;
  const [postponed, setPostponed] = useState(false);
  const [askingForPoint, setAskingForPoint] = useState(false);

  const isStale = values.version !== site.version && !update.isPending && !update.isSuccess;
  const isTouched = Object.entries(opened).some(
    ([name, value]) => JSON.stringify(values[name as keyof typeof opened]) !== JSON.stringify(value),
  );
  const pointStaysBehind =
    !sameWords(values.address, site.address) && samePoint(values.point ?? site.point, site.point);

  // With nothing typed there is nothing to ask about.
  useEffect(() => {
    if (isStale && !isTouched) reopen();
  }, [isStale, isTouched, reopen]);

  const send = form.submit(async (body) => {
    await update.mutateAsync({ params: { id: site.id }, body });
    onSaved();
  });

  function save(): void {
    setPostponed(false);
    if (isStale) return;
    if (pointStaysBehind) void form.handleSubmit(() => setAskingForPoint(true))();
    else send();
  }

  function keepPoint(): void {
    setAskingForPoint(false);
    send();
  }

  function findNewPoint(): void {
    setAskingForPoint(false);
    propose.mutate(values.address, {
      onSuccess: (proposal) => proposal && form.setValue("point", proposal.point),
      onError: form.showFailure,
    });
  }

  function keepMine(): void {
    form.setValue("version", site.version);
    form.clearErrors();
  }

  function startOver(): void {
    form.discardDraft();
    reopen();
  }

  return (
    <>
      {!site.pointConfirmed && (
        <Note
          tone="waiting"
          icon={MapPin}
          title={t("organisations.site.unconfirmed")}
          text={t("organisations.site.unconfirmedText")}
        />
      )}
      <SiteDetailFields form={form} />
      <SitePointFields form={form} />
      {propose.isSuccess && <ProposalNote point={propose.data && values.point} proposal={propose.data} />}
      <FormError form={form} />
      <Button label={t("organisations.sites.save")} busy={update.isPending || propose.isPending} onPress={save} />
      {isTouched && <Button label={t("organisations.sites.discard")} variant="link" onPress={startOver} />}
      <Sheet
        visible={askingForPoint}
        title={t("organisations.sites.movedTitle")}
        onClose={() => setAskingForPoint(false)}
        footer={
          <>
            <Button label={t("organisations.sites.findNewPoint")} onPress={findNewPoint} />
            <Button label={t("organisations.sites.keepPoint")} variant="secondary" onPress={keepPoint} />
          </>
        }
      >
        <Text tone="quiet">{t("organisations.sites.movedText", { town: site.town, uf: site.uf })}</Text>
      </Sheet>
      <Sheet
        visible={isStale && isTouched && !postponed}
        title={t("organisations.sites.staleTitle")}
        onClose={() => setPostponed(true)}
        footer={
          <DecisionPair
            objection={{ label: t("organisations.sites.keepMine"), onPress: keepMine }}
            approval={{ label: t("organisations.sites.loadCurrent"), onPress: startOver }}
          />
        }
      >
        <Card>
          <SiteFacts site={site} />
        </Card>
      </Sheet>
    </>
  );
}

export function SiteEditor(props: Props): ReactElement {
  const [opening, reopen] = useReducer((count: number) => count + 1, 0);
  return <SiteForm key={opening} {...props} reopen={reopen} />;
}
