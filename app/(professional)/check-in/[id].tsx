import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SiteLinks } from "@/components/attendance/site-links";
import { TimeClock } from "@/components/attendance/time-clock";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { useAttendance } from "@/hooks/attendance";
import { useFormat } from "@/hooks/format";

export default function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const attendance = useAttendance(id);
  const shift = attendance.data?.shift;
  return (
    <Screen
      back
      title={t("attendance.title")}
      subtitle={shift && `${shift.site.name}\n${format.schedule(shift, shift.site.timeZone)}`}
      onRefresh={attendance.refetch}
    >
      <Loaded query={attendance}>
        {(allocation) => (
          <>
            <TimeClock key={allocation.id} allocation={allocation} />
            <SiteLinks allocation={allocation} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
