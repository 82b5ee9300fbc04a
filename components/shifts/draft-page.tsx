import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShiftOverview } from "@/components/shifts/shift-overview";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { useOnline } from "@/hooks/connection";
import { usePublishShift } from "@/hooks/shifts";
import type { Shift } from "@/shared/contracts/shifts";

export function DraftPage({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const publish = usePublishShift();
  const onSuccess = (): void => showToast(t("shifts.editor.published", { count: 1 }), "success");
  const footer = (
    <>
      {publish.error && <Note tone="error" text={publish.error.message} />}
      <Button
        label={t("shifts.editor.publish", { count: 1 })}
        busy={publish.isPending}
        disabled={!online}
        disabledReason={t("shifts.offline")}
        onPress={() => publish.mutate({ params: { id: shift.id } }, { onSuccess })}
      />
    </>
  );
  return (
    <Screen back title={t(`common.specialty.${shift.specialty}`)} footer={footer}>
      <Note text={t("shifts.page.draftNote")} />
      <ShiftOverview shift={shift} />
    </Screen>
  );
}
