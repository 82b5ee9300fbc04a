import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePublishGate } from "@/components/shifts/publish-gate";
import { ShiftOverview } from "@/components/shifts/shift-overview";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useOnline } from "@/hooks/connection";
import { useSite } from "@/hooks/organisations";
import { usePublishShift } from "@/hooks/shifts";
import type { Shift } from "@/shared/contracts/shifts";
import { scheduleOf } from "@/shared/rules/schedule";

export function DraftPage({ shift, back }: { shift: Shift; back: boolean }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const publish = usePublishShift();
  const onSuccess = (): void => showToast(t("shifts.editor.published", { count: 1 }), "success");
  const site = useSite(shift.siteId);
  const gate = usePublishGate(site.data, { ...shift, ...scheduleOf(shift) }, () =>
    publish.mutate({ params: { id: shift.id } }, { onSuccess }),
  );
  const error = publish.error ?? site.error;
  const names = shift.plannedNames?.join(", ");
  const footer = (
    <>
      {error && <Note tone="error" text={error.message} />}
      <Button
        label={t("shifts.editor.publish", { count: 1 })}
        busy={publish.isPending || (online && site.isPending)}
        disabled={!online}
        disabledReason={t("shifts.offline")}
        onPress={site.data ? gate.ask : () => void site.refetch()}
      />
    </>
  );
  return (
    <Screen back={back} title={t(`common.specialty.${shift.specialty}`)} footer={footer}>
      <Note text={t("shifts.page.draftNote")} />
      {names ? <Note tone="reassurance" text={t("shifts.page.named", { replace: { names } })} /> : null}
      <ShiftOverview shift={shift} />
      {gate.question}
    </Screen>
  );
}
