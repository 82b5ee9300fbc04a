import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { showToast } from "@/components/ui/toast";
import { useDownload } from "@/hooks/downloads";
import { useFormat } from "@/hooks/format";
import type { Allocation } from "@/shared/contracts/allocations";
import { readCalendarEvent } from "@/shared/contracts/applications";

export function AddToCalendar({ allocation: { id, shift } }: { allocation: Allocation }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { download, isPending } = useDownload(readCalendarEvent);
  return (
    <Button
      small
      variant="link"
      icon={CalendarPlus}
      label={t("calendar.add")}
      spokenLabel={t("calendar.addSpoken", { day: format.day(shift.startsAt, shift.site.timeZone) })}
      busy={isPending}
      onPress={() => download({ params: { id } }, { onError: (message) => showToast(message, "error") })}
      className="-my-2"
    />
  );
}
