import { router } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import History from "lucide-react-native/icons/history";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FetchedAt } from "@/components/earnings/fetched-at";
import { asHeading, monthIn } from "@/components/earnings/period";
import { Calendar, type CalendarChoice } from "@/components/history/calendar";
import { FilterSheet } from "@/components/history/filter-sheet";
import { HistoryCard } from "@/components/history/history-card";
import { countFilters, type HistoryFilters } from "@/components/history/history-filters";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import type { EmptyStateProps } from "@/components/ui/empty-state";
import type { PagedListProps } from "@/components/ui/paged-list";
import { Text } from "@/components/ui/text";
import { useMe } from "@/hooks/accounts";
import { useAllocations, type AllocationFilters } from "@/hooks/allocations";
import { useEarnings, useToday } from "@/hooks/earnings";
import { useFormat } from "@/hooks/format";
import { refreshTopics } from "@/hooks/requests";
import type { Allocation } from "@/shared/contracts/allocations";
import { formatMoney } from "@/shared/locales/format";
import { monthRange } from "@/shared/rules/months";

const monthOf = (allocation: Allocation): string => allocation.shift.siteDate.slice(0, 7);

/** The calendar also lists what lies ahead, in the order of its days. */
function queryFor(filters: HistoryFilters, calendar: CalendarChoice | undefined): AllocationFilters {
  if (!calendar) return { ...filters, phase: "past" };
  const { month, date } = calendar;
  return { ...filters, ...(date ? { from: date, to: date } : monthRange(month)), order: "asc" };
}

/** The one history list, for any screen that frames it. `initialMonth` opens it on that month's calendar. */
export function useHistoryList(initialMonth?: string): PagedListProps<Allocation> {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useToday().slice(0, 7);
  const isOwn = useMe().user.role === "professional";
  const [chosenFilters, setFilters] = useState<HistoryFilters>({});
  const [calendar, setCalendar] = useState<CalendarChoice | undefined>(
    initialMonth ? { month: initialMonth } : undefined,
  );
  const [filtering, setFiltering] = useState(false);
  const filters = calendar ? { ...chosenFilters, from: undefined, to: undefined } : chosenFilters;
  const count = countFilters(filters);
  const query = useAllocations(queryFor(filters, calendar), { offline: true });
  const earnings = useEarnings({ enabled: isOwn }).data;
  const clear = { label: t("earnings.history.clear"), onPress: () => setFilters({}) };

  function absence(): Omit<EmptyStateProps, "icon"> {
    if (count > 0)
      return { title: t("earnings.history.noMatch"), text: t("earnings.history.noMatchText"), action: clear };
    if (calendar) return { title: t("earnings.history.nothingThen"), text: t("earnings.history.nothingThenText") };
    const action = isOwn
      ? { label: t("earnings.empty.action"), onPress: () => router.navigate("/feed") }
      : { label: t("earnings.history.post"), onPress: () => router.push("/org/shifts/new") };
    return { title: t("feed.mine.empty.history.title"), text: t("feed.mine.empty.history.text"), action };
  }

  /** Only over a whole month: beside a part of it, the total would not add up. */
  function monthTotal(allocation: Allocation): ReactElement | undefined {
    if (!earnings || count > 0 || calendar?.date) return undefined;
    return (
      <Text variant="lead" tone="accent">
        {formatMoney(monthIn(earnings, monthOf(allocation)).totalCents)}
      </Text>
    );
  }

  return {
    query,
    recycled: true,
    renderItem: (allocation) => <HistoryCard allocation={allocation} />,
    groupOf: (allocation) =>
      calendar?.date ? format.date(calendar.date) : asHeading(format.month(monthOf(allocation))),
    groupAside: monthTotal,
    empty: { icon: History, ...absence() },
    onRefresh: () => refreshTopics(["allocations", "earnings"]),
    header: (
      <>
        <ChipRow label={t("earnings.history.tools")}>
          <Chip
            icon={CalendarDays}
            label={t("earnings.history.calendar")}
            chosen={!!calendar}
            onPress={() => setCalendar(calendar ? undefined : { month: thisMonth })}
          />
          <Chip
            role="button"
            icon={SlidersHorizontal}
            label={count > 0 ? t("earnings.history.filtersOn", { count }) : t("earnings.history.filters")}
            chosen={count > 0}
            onPress={() => setFiltering(true)}
          />
          {count > 0 && query.items.length > 0 && <Chip role="button" icon={X} chosen={false} {...clear} />}
        </ChipRow>
        <FetchedAt query={query} />
        {calendar && <Calendar filters={filters} value={calendar} onChange={setCalendar} />}
        {filtering && (
          <FilterSheet
            value={chosenFilters}
            withPeriod={!calendar}
            onChange={setFilters}
            onClose={() => setFiltering(false)}
          />
        )}
      </>
    ),
  };
}
