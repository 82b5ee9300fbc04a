import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ShiftActions } from "@/components/shifts/shift-actions";
import { ShiftBadges, ShiftFacts } from "@/components/shifts/shift-facts";
import { ShiftTexts } from "@/components/shifts/shift-texts";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { statusTone } from "@/components/ui/status-tone";
import type { Shift } from "@/shared/contracts/shifts";

/** A published shift's texts start folded, so that its applicants stay in sight. */
export function ShiftOverview({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(shift.status === "draft");
  return (
    <>
      <Card stripe={statusTone(shift.status)}>
        <ShiftBadges shift={shift} />
        <ShiftFacts shift={shift} />
        {unfolded && <ShiftTexts shift={shift} />}
        {shift.description || shift.requirements ? (
          <Button
            label={t(unfolded ? "shifts.page.hideTexts" : "shifts.page.showTexts")}
            variant="link"
            small
            className="-mb-3 -ml-2 -mt-1 max-w-full self-start"
            onPress={() => setUnfolded(!unfolded)}
          />
        ) : null}
      </Card>
      <ShiftActions shift={shift} />
    </>
  );
}
