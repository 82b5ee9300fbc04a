import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Loaded } from "@/components/ui/loaded";
import { useFormat } from "@/hooks/format";
import { useOwnShifts } from "@/hooks/shifts";
import { formatMoney } from "@/shared/locales/format";
import type { Specialty } from "@/shared/rules/vocabulary";

type Props = { specialties: Specialty[]; onChoose: (shiftId: string) => void; onLeave: () => void };

/** The organisation's open shifts in these specialties, soonest first. */
export function ShiftChoices({ specialties, onChoose, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOwnShifts("open");
  const fitting = open.items.filter(({ specialty }) => specialties.includes(specialty));

  function postShift(): void {
    onLeave();
    router.push("/org/shifts/new");
  }

  if (open.data && fitting.length === 0 && !open.hasNextPage) {
    return (
      <EmptyState
        icon={CalendarPlus}
        title={t("alerts.noShiftTitle")}
        text={t("alerts.noShiftText")}
        action={{ label: t("alerts.postShift"), onPress: postShift }}
      />
    );
  }
  return (
    <Loaded query={open}>
      {() => (
        <>
          <LinkRows>
            {fitting.map((shift) => (
              <LinkRow
                key={shift.id}
                label={format.schedule(shift, shift.site.timeZone)}
                description={[
                  t(`common.specialty.${shift.specialty}`),
                  shift.site.name,
                  formatMoney(shift.payCents),
                ].join(" · ")}
                onPress={() => onChoose(shift.id)}
              />
            ))}
          </LinkRows>
          {open.hasNextPage && (
            <Button variant="link" label={t("ui.loadMore")} busy={open.isFetchingNextPage} onPress={open.loadMore} />
          )}
        </>
      )}
    </Loaded>
  );
}
