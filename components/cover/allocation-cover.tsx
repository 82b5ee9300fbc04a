import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AbsenceCard } from "@/components/cover/absence-card";
import { CantCome } from "@/components/cover/cant-come";
import { ContactButtons } from "@/components/cover/contact-buttons";
import { ReleaseButton } from "@/components/cover/release-sheet";
import { ShiftReach } from "@/components/cover/shift-reach";
import { TeamButton } from "@/components/teams/team-button";
import { Note } from "@/components/ui/note";
import { Pair } from "@/components/ui/pair";
import { View } from "@/components/ui/view";
import { useMe } from "@/hooks/accounts";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { useShift } from "@/hooks/shifts";
import type { Allocation } from "@/shared/contracts/allocations";
import { canGiveNotice } from "@/shared/rules/absence";
import { scheduleOf } from "@/shared/rules/schedule";
import { canRelease } from "@/shared/rules/vacancy";

type Props = { allocation: Allocation };

/** The shift as it is offered now, which may no longer be on the terms that the allocation kept. */
function ReopenedSlot({ shiftId }: { shiftId: string }): ReactElement | null {
  const shift = useShift(shiftId).data;
  return shift ? <ShiftReach shift={shift} /> : null;
}

function ForManager({ allocation }: Props): ReactElement {
  const now = useNow();
  const { id, status, shift, professional, absence } = allocation;
  if (absence && canGiveNotice({ status, ...scheduleOf(shift) }, now)) return <AbsenceCard allocation={allocation} />;
  return (
    <>
      {status === "cancelled" && <ReopenedSlot shiftId={shift.id} />}
      {professional.name && (
        <View className="gap-2.5">
          <ContactButtons {...professional} />
          <Pair>
            {canRelease(allocation) && <ReleaseButton allocationId={id} name={professional.name} />}
            <TeamButton professionalId={professional.id} name={professional.name} />
          </Pair>
        </View>
      )}
    </>
  );
}

/** All that an allocation's screen offers each role about coming, not coming and finding cover. */
export function AllocationCover({ allocation }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useMe().user;
  const { status, absence, shift } = allocation;
  return (
    <>
      {status === "no_show" && absence && (
        <Note text={t("cover.absence.gaveNotice", { moment: format.moment(absence.at, shift.site.timeZone) })} />
      )}
      {role === "professional" && <CantCome allocation={allocation} />}
      {role === "org_manager" && <ForManager allocation={allocation} />}
    </>
  );
}
