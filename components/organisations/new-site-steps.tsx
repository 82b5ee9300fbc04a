import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { ProposalNote, SiteDetailFields, siteForm, SitePointFields } from "@/components/organisations/site-fields";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { StepProgress } from "@/components/ui/step-progress";
import { useContractForm } from "@/hooks/contract-form";
import { useDraft } from "@/hooks/draft";
import { useCreateSite } from "@/hooks/organisations";
import { type Proposal, useProposePoint } from "@/hooks/places";
import { geofenceLimitsM } from "@/shared/contracts/organisations";

interface NewSiteStepsProps {
  title: string;
  /** Where these two steps stand among those of the whole flow. */
  firstStep: number;
  totalSteps: number;
  onBack: true | (() => void);
  onSaved: () => void;
}

interface Progress {
  onPoint: boolean;
  /** The address that the point was last proposed for. A point that the manager chose stands until it changes. */
  address?: string;
  proposal?: Proposal;
}

/** A site's details, then the point that the server proposes from them, for the manager to confirm or move. */
export function NewSiteSteps({ title, firstStep, totalSteps, onBack, onSaved }: NewSiteStepsProps): ReactElement {
  const { t } = useTranslation();
  const [progress, setProgress, discardProgress] = useDraft<Progress>("new-site-progress", { onPoint: false });
  const form = useContractForm(siteForm, {
    defaultValues: {
      name: "",
      address: "",
      neighbourhood: "",
      contactName: "",
      contactPhone: "",
      geofenceM: geofenceLimitsM.usual,
    },
    draft: "new-site",
  });
  const [point, kind] = useWatch({ control: form.control, name: ["point", "kind"] });
  // A restored draft may have reached the point without being asked for its kind.
  const [needsKind, setNeedsKind] = useState(!kind);
  const propose = useProposePoint();
  const create = useCreateSite();

  const toPoint = form.handleSubmit(async ({ address }) => {
    setNeedsKind(false);
    if (address === progress.address) return setProgress({ ...progress, onPoint: true });
    try {
      const proposal = await propose.mutateAsync(address);
      form.setValue("point", proposal?.point);
      setProgress({ onPoint: true, address, proposal });
    } catch (error) {
      form.showFailure(error);
    }
  });

  const save = form.submit(async (body) => {
    await create.mutateAsync({ body });
    discardProgress();
    onSaved();
  });

  if (!progress.onPoint || needsKind) {
    return (
      <Screen
        key="details"
        above={<StepProgress step={firstStep} total={totalSteps} />}
        back={onBack}
        title={title}
        subtitle={t("organisations.onboarding.siteText")}
      >
        <SiteDetailFields form={form} />
        <FormError form={form} />
        <Button label={t("organisations.next")} busy={propose.isPending} onPress={() => void toPoint()} />
      </Screen>
    );
  }

  return (
    <Screen
      key="point"
      above={<StepProgress step={firstStep + 1} total={totalSteps} />}
      back={() => setProgress({ ...progress, onPoint: false })}
      title={t("organisations.onboarding.pointTitle")}
      subtitle={t("organisations.site.pointText")}
      footer={
        <>
          <FormError form={form} />
          <Button
            label={t("organisations.site.confirmPoint")}
            disabled={!point}
            busy={create.isPending}
            onPress={save}
          />
        </>
      }
    >
      <ProposalNote point={point} proposal={progress.proposal} />
      <SitePointFields form={form} />
    </Screen>
  );
}
