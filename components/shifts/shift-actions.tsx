import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import { useContext, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CancelSheet } from "@/components/shifts/cancel-sheet";
import { Button } from "@/components/ui/button";
import { leaveScreen } from "@/components/ui/screen-header";
import { InDetailPane } from "@/components/ui/split-view";
import { showToast } from "@/components/ui/toast";
import { View } from "@/components/ui/view";
import { useOnline } from "@/hooks/connection";
import { useNow } from "@/hooks/now";
import { useCancelShift, useDeleteDraft } from "@/hooks/shifts";
import type { Cancellation, Shift } from "@/shared/contracts/shifts";
import { isShortNotice, scheduleOf } from "@/shared/rules/schedule";
import { closedRefusal } from "@/shared/rules/vacancy";

export function ShiftActions({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const inDetailPane = useContext(InDetailPane);
  const now = useNow();
  const cancel = useCancelShift();
  const deleteDraft = useDeleteDraft();
  const [asking, setAsking] = useState(false);
  const isDraft = shift.status === "draft";
  const editable = isDraft || !closedRefusal({ ...shift, ...scheduleOf(shift) }, now);
  const [ending, write] = isDraft ? (["delete", deleteDraft] as const) : (["cancel", cancel] as const);

  function ended(): void {
    setAsking(false);
    showToast(t(isDraft ? "shifts.page.deleted" : "shifts.page.cancelled"), "success");
    if (isDraft && !inDetailPane) leaveScreen("/org/dashboard?show=draft");
  }

  function end(body: Cancellation): void {
    const params = { id: shift.id };
    if (isDraft) deleteDraft.mutate({ params }, { onSuccess: ended });
    else cancel.mutate({ params, body }, { onSuccess: ended });
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {editable && (
        <Button
          label={t("shifts.page.edit")}
          icon={Pencil}
          variant="secondary"
          small
          className="grow"
          onPress={() => router.push(`/org/shifts/${shift.id}/edit`)}
        />
      )}
      <Button
        label={t("shifts.page.duplicate")}
        icon={Copy}
        variant="secondary"
        small
        className="grow"
        onPress={() => router.push(`/org/shifts/${shift.id}/duplicate`)}
      />
      {editable && !shift.started && (
        <Button
          label={t(`shifts.page.${ending}`)}
          variant="objection"
          small
          className="grow"
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <CancelSheet
          title={t(`shifts.page.${ending}Title`)}
          text={t(`shifts.page.${ending}Text`)}
          confirmLabel={t(`shifts.page.${ending}`)}
          offersExtra={shift.taken > 0 && isShortNotice(scheduleOf(shift), now)}
          busy={write.isPending}
          error={write.error?.message}
          send={end}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
