import { router } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { asHeading } from "@/components/earnings/period";
import { Stepper } from "@/components/earnings/stepper";
import { ApplicationCard } from "@/components/feed/applied-list";
import { ConfirmedCard } from "@/components/feed/confirmed-list";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { LoadFailure } from "@/components/ui/load-failure";
import { MonthGrid, type DayMark } from "@/components/ui/month-grid";
import { Note } from "@/components/ui/note";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useToday } from "@/hooks/earnings";
import { useFormat } from "@/hooks/format";
import { useMyMonth } from "@/hooks/my-month";
import { useNow } from "@/hooks/now";
import { monthsAfter } from "@/shared/rules/months";
import { scheduledMinutes, scheduleOf } from "@/shared/rules/schedule";

export default function MyMonthScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const [chosen = today, setChosen] = useState<string>();
  const month = chosen.slice(0, 7);
  const { query, allocations, applications, busy } = useMyMonth(month);

  const shiftsOn = (date: string): typeof allocations => allocations.filter(({ shift }) => shift.siteDate === date);
  const appliedOn = (date: string): typeof applications => applications.filter(({ shift }) => shift.siteDate === date);
  const busyOn = (date: string): typeof busy => busy.filter((spell) => spell.date === date);
  const marks: DayMark[] = [
    { look: "dot", label: t("calendar.mark.confirmed"), countOn: (date) => shiftsOn(date).length },
    { look: "ring", label: t("calendar.mark.applied"), countOn: (date) => appliedOn(date).length },
    { look: "square", label: t("calendar.mark.busy"), countOn: (date) => busyOn(date).length },
  ];
  const minutes = allocations.reduce((sum, { shift }) => sum + scheduledMinutes(scheduleOf(shift)), 0);

  return (
    <Screen
      back
      title={t("calendar.title")}
      subtitle={t("calendar.total", { count: allocations.length, minutes })}
      onRefresh={query.refetch}
    >
      <Card>
        <Stepper
          unit="month"
          label={asHeading(format.month(month))}
          onStep={(direction) => setChosen(`${monthsAfter(month, direction)}-01`)}
        />
        <MonthGrid month={month} today={today} chosen={chosen} marks={marks} onPress={setChosen} />
      </Card>
      {query.error && <LoadFailure query={query} stale />}
      <Section title={asHeading(format.day(chosen, "UTC"))}>
        {shiftsOn(chosen).map((allocation) => (
          <ConfirmedCard key={allocation.id} allocation={allocation} now={now} />
        ))}
        {appliedOn(chosen).map((application) => (
          <ApplicationCard key={application.id} application={application} />
        ))}
        {busyOn(chosen).map((spell, index) => (
          <Note
            key={index}
            icon={CalendarOff}
            text={t("calendar.busy", { hours: format.hours(spell, spell.timeZone) })}
          />
        ))}
        {marks.every(({ countOn }) => countOn(chosen) === 0) && <Text tone="quiet">{t("calendar.free")}</Text>}
        {chosen >= today && (
          <Button
            variant="secondary"
            label={t("calendar.find")}
            onPress={() => router.dismissTo({ pathname: "/feed", params: { date: chosen } })}
          />
        )}
        <Button small variant="link" label={t("busy.title")} onPress={() => router.push("/busy-hours")} />
      </Section>
    </Screen>
  );
}
