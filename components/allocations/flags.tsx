import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { termsOf } from "@/lib/allocation-times";
import type { Allocation } from "@/shared/contracts/allocations";
import { isMuchShortened, mostShortMinutes } from "@/shared/rules/approval";
import { worstAccuracyM } from "@/shared/rules/check-in";
import type { AllocationFlag } from "@/shared/rules/vocabulary";

/** A reason to look at the hours, as the screens word it. */
export type Mark = AllocationFlag | "no_position" | "shortened";

/** The flag `off_site` covers both a position away from the site and one too poor to say, which accuses nobody. */
export function markOf(
  flag: AllocationFlag,
  { distanceM, accuracyM = 0 }: { distanceM: number | null; accuracyM?: number | null },
  { geofenceM }: { geofenceM: number },
): Mark {
  const shownAway = distanceM !== null && distanceM > geofenceM && accuracyM !== null && accuracyM <= worstAccuracyM;
  return flag === "off_site" && !shownAway ? "no_position" : flag;
}

export function marksOf(allocation: Allocation): Mark[] {
  const { status, flags, minutesWorked, checkOutDistanceM, shift } = allocation;
  const marks = flags.map((flag) => markOf(flag, { distanceM: checkOutDistanceM }, shift.site));
  const shortened = status === "checked_out" && isMuchShortened(termsOf(allocation), minutesWorked ?? 0);
  return shortened ? ["shortened", ...marks] : marks;
}

/** Why a person should look at these hours. A flag that this version does not know shows by its name. */
export function Flags({ marks }: { marks: Mark[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {marks.map((mark) => (
        <Note
          key={mark}
          tone="waiting"
          icon={TriangleAlert}
          title={t(`approvals.flag.${mark}.title`, mark)}
          text={t(`approvals.flag.${mark}.body`, "", { minutes: mostShortMinutes })}
        />
      ))}
    </>
  );
}
