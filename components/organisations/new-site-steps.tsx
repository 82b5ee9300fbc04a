import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormError } from "@/components/forms/form-error";
import { SiteDetailFields, SitePointFields } from "@/components/organisations/site-fields";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { StepProgress } from "@/components/ui/step-progress";
import { useContractForm } from "@/hooks/contract-form";
import { useDraft } from "@/hooks/draft";
import { useCreateSite } from "@/hooks/organisations";
import { type Proposal, useProposePoint } from "@/hooks/places";
import { createSite, geofenceLimitsM } from "@/shared/contracts/organisations";
import { samePoint } from "@/shared/rules/coordinates";
import type { Point } from "@/shared/rules/vocabulary";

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

/** What is left to say about the server's proposal: nothing, once the manager has moved the point. */
function proposalNote(
  point: Point | undefined,
  proposal?: Proposal,
): "notProposed" | "proposedTown" | "proposedAddress" | undefined {
  if (!point) return "notProposed";
  if (!proposal || !samePoint(point, proposal.point)) return undefined;
  return proposal.precision === "town" ? "proposedTown" : "proposedAddress";
}

/** A site's details, then the point that the server proposes from them, for the manager to confirm or move. */
export function NewSiteSteps({ title, firstStep, totalSteps, onBack, onSaved }: NewSiteStepsProps): ReactElement {
  const { t } = useTranslation();
  const [progress, setProgress, discardProgress] = useDraft<Progress>("new-site-progress", { onPoint: false });
  const form = useContractForm(createSite.body, {
    defaultValues: { name: "", address: "", contactName: "", contactPhone: "", geofenceM: geofenceLimitsM.usual },
    draft: "new-site",
  });
  const point = useWatch({ control: form.control, name: "point" });
  const propose = useProposePoint();
  const create = useCreateSite();

  const toPoint = form.handleSubmit(async ({ address }) => {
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

  if (!progress.onPoint) {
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

  const note = proposalNote(point, progress.proposal);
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
      {note && <Note tone="waiting" icon={MapPin} text={t(`organisations.site.${note}`)} />}
      <SitePointFields form={form} />
    </Screen>
  );
}
