import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormError } from "@/components/forms/form-error";
import { FormField } from "@/components/forms/form-field";
import { FormText } from "@/components/forms/form-text";
import { Button } from "@/components/ui/button";
import { Loaded } from "@/components/ui/loaded";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { showToast } from "@/components/ui/toast";
import { useAllocation } from "@/hooks/allocations";
import { useOnline } from "@/hooks/connection";
import { useContractForm } from "@/hooks/contract-form";
import { useRelease } from "@/hooks/cover";
import { useNow } from "@/hooks/now";
import { useShiftReach } from "@/hooks/offers";
import type { Allocation } from "@/shared/contracts/allocations";
import { releaseAllocation } from "@/shared/contracts/cover";
import { typed } from "@/shared/contracts/fields";
import { readMoney } from "@/shared/rules/money";
import { urgentWithinMs } from "@/shared/rules/schedule";

const typedRelease = releaseAllocation.body.extend({
  cancellationCents: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(typed(readMoney).optional())
    .pipe(releaseAllocation.body.shape.cancellationCents),
});

function ReleaseForm({ allocation, onDone }: { allocation: Allocation; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const release = useRelease();
  const { id, shift, status, professional, absence } = allocation;
  const teamFree = useShiftReach(shift.id).data?.team.free ?? 0;
  const startsSoon = Date.parse(shift.startsAt) - useNow().getTime() <= urgentWithinMs;
  const offersExtra = startsSoon && status === "confirmed";
  const form = useContractForm(typedRelease, {
    defaultValues: {
      reason: absence ? t("cover.absence.releaseReason") : "",
      offerToTeam: true,
      cancellationCents: "",
    },
    draft: `release:${id}`,
  });

  const send = form.submit(async (_, { reason, ...chosen }) => {
    const offerToTeam = chosen.offerToTeam && teamFree > 0;
    const cancellationCents = offersExtra ? chosen.cancellationCents : undefined;
    await release.mutateAsync({ params: { id }, body: { reason, offerToTeam, cancellationCents } });
    showToast(t(offerToTeam ? "cover.release.doneAndOffered" : "cover.release.done", { name: professional.name }));
    onDone();
  });
  return (
    <>
      <FormText
        form={form}
        name="reason"
        multiline
        label={t("cover.release.reason")}
        hint={t("cover.release.reasonHint")}
      />
      {teamFree > 0 && (
        <FormField form={form} name="offerToTeam">
          {({ value = false, onChange }) => (
            <SwitchRow
              label={t("cover.reach.offer")}
              hint={t("cover.teamFree", { count: teamFree })}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      )}
      {offersExtra && (
        <FormText
          form={form}
          name="cancellationCents"
          inputMode="decimal"
          label={t("cover.release.extra")}
          hint={t("cover.release.extraHint", { payCents: shift.payCents })}
        />
      )}
      <FormError form={form} />
      <Button label={t("cover.release.action")} busy={release.isPending} onPress={send} />
    </>
  );
}

type Props = { allocationId: string; name: string };

export function ReleaseSheet({ allocationId, name, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t("cover.release.named", { name })} onClose={onClose}>
      <Loaded query={useAllocation(allocationId)} skeletons={1}>
        {(allocation) => <ReleaseForm allocation={allocation} onDone={onClose} />}
      </Loaded>
    </Sheet>
  );
}

/** Show it where `canRelease` holds. */
export function ReleaseButton(props: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        variant="objection"
        className="grow"
        label={t("cover.release.action")}
        spokenLabel={t("cover.release.named", { name: props.name })}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && <ReleaseSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
