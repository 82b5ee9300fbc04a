import { addHours } from "date-fns/addHours";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormField } from "@/components/forms/form-field";
import { typedSchedule, type EditorForm, type EditorValues } from "@/components/shifts/editor-values";
import { Chip } from "@/components/ui/chip";
import { ChipRow } from "@/components/ui/chips";
import { DateField } from "@/components/ui/date-field";
import { Fact } from "@/components/ui/fact";
import { Pair } from "@/components/ui/pair";
import { Section } from "@/components/ui/section";
import { TimeField } from "@/components/ui/time-field";
import { useFormat } from "@/hooks/format";
import { useNow } from "@/hooks/now";
import { formatDuration } from "@/shared/locales/format";
import { scheduledMinutes, siteDate, siteTime } from "@/shared/rules/schedule";

const presets = [
  { name: "day", startsAt: "07:00", endsAt: "19:00" },
  { name: "night", startsAt: "19:00", endsAt: "07:00" },
  { name: "wholeDay", startsAt: "07:00", endsAt: "07:00" },
] as const;

const usualLengthHours = 12;

interface Props {
  form: EditorForm;
  values: EditorValues;
  /** The site's, once one is chosen. */
  timeZone?: string;
}

export function ScheduleFields({ form, values, timeZone }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const schedule = timeZone ? typedSchedule(values, timeZone) : undefined;
  const endsNextDay = values.startsAt && values.endsAt && values.endsAt <= values.startsAt;

  function setTimes(startsAt: string, endsAt: string): void {
    form.setValue("startsAt", startsAt, { shouldValidate: true });
    form.setValue("endsAt", endsAt, { shouldValidate: true });
  }

  function startNow(zone: string): void {
    form.setValue("siteDate", siteDate(now, zone), { shouldValidate: true });
    setTimes(siteTime(now, zone), siteTime(addHours(now, usualLengthHours), zone));
  }

  return (
    <Section title={t("shifts.editor.when")} subtitle={t("shifts.editor.siteClock")}>
      <FormField form={form} name="siteDate">
        {(field) => <DateField {...field} label={t("shifts.editor.date")} />}
      </FormField>
      <ChipRow label={t("shifts.editor.presets")}>
        {presets.map(({ name, startsAt, endsAt }) => (
          <Chip
            key={name}
            role="button"
            label={t(`shifts.editor.preset.${name}`)}
            chosen={values.startsAt === startsAt && values.endsAt === endsAt}
            onPress={() => setTimes(startsAt, endsAt)}
          />
        ))}
        {timeZone ? (
          <Chip role="button" label={t("shifts.editor.startNow")} chosen={false} onPress={() => startNow(timeZone)} />
        ) : null}
      </ChipRow>
      <Pair>
        <FormField form={form} name="startsAt">
          {(field) => <TimeField {...field} label={t("shifts.editor.start")} />}
        </FormField>

        <FormField form={form} name="endsAt">
          {(field) => (
            <TimeField
              {...field}
              label={t("shifts.editor.end")}
              hint={endsNextDay ? t("shifts.editor.nextDay") : undefined}
            />
          )}
        </FormField>
      </Pair>
      {schedule && timeZone ? (
        <Fact
          icon={CalendarClock}
          tone="accent"
          text={`${format.schedule(schedule, timeZone)} · ${formatDuration(scheduledMinutes(schedule))}`}
        />
      ) : null}
    </Section>
  );
}
