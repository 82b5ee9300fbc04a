import { useMemo, type ReactElement, type ReactNode } from "react";
import { bandsOf, CalendarBand } from "@/components/rota/calendar-band";
import { ShiftLine } from "@/components/rota/shift-line";
import { labelsFor, type Pressing, type ShownShift } from "@/components/rota/shown-shift";
import { useToday } from "@/components/rota/use-rota-view";
import type { EmptyStateProps } from "@/components/ui/empty-state";
import type { Loadable } from "@/components/ui/load-failure";
import { PagedList } from "@/components/ui/paged-list";
import { ScreenFrame } from "@/components/ui/screen-frame";
import { useIsWide } from "@/components/ui/use-is-wide";
import { useFormat } from "@/hooks/format";

type Props = Pressing & {
  query: Loadable;
  shifts: ShownShift[];
  sites: { id: string; name: string }[];
  /** The calendar's rows. */
  weeks: (string | null)[][];
  header: ReactNode;
  footer?: ReactNode;
  empty: EmptyStateProps;
};

/** A screen of shifts: a calendar on a desk, and a list by day on a phone. */
export function RotaList({ query, shifts, sites, weeks, header, footer, empty, ...pressing }: Props): ReactElement {
  const isWide = useIsWide();
  const format = useFormat();
  const today = useToday();
  const labels = useMemo(() => labelsFor(shifts, sites), [shifts, sites]);
  const { isPending, isFetching, error, refetch } = query;
  // By start alone, sites in different time zones would split a day in two.
  const byDay = useMemo(() => [...shifts].sort((a, b) => Date.parse(a.siteDate) - Date.parse(b.siteDate)), [shifts]);
  const items = useMemo(
    () => (isWide && shifts.length > 0 ? bandsOf(weeks, shifts) : byDay),
    [isWide, weeks, shifts, byDay],
  );
  return (
    <ScreenFrame wide={isWide} footer={footer}>
      <PagedList<(typeof items)[number]>
        recycled
        wide={isWide}
        header={header}
        empty={empty}
        query={{ isPending, isFetching, error, refetch, items }}
        groupOf={(item) => ("days" in item ? "" : format.day(item.siteDate, "UTC"))}
        renderItem={(item) =>
          "days" in item ? (
            <CalendarBand band={item} today={today} labels={labels} roomy={weeks.length === 1} {...pressing} />
          ) : (
            <ShiftLine shift={item} labels={labels} {...pressing} />
          )
        }
      />
    </ScreenFrame>
  );
}
