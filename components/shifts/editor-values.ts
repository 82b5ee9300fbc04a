// The editor holds a shift as a manager types it: a date and two times on the site's clock, and amounts as text.
import { z } from "zod";
import type { ContractForm } from "@/hooks/contract-form";
import { calendarDate, reportRefusal, typed } from "@/shared/contracts/fields";
import { issueRefusal } from "@/shared/contracts/issues";
import { maxSeriesLength, shiftTerms, type Shift, type ShiftTerms } from "@/shared/contracts/shifts";
import { readDate, readTime } from "@/shared/rules/calendar";
import { moneyAsTyped } from "@/shared/rules/money";
import type { Reading } from "@/shared/rules/refusal";
import { repeatDates, repeatPatterns, scheduleAt, scheduleOf, siteTime, type Schedule } from "@/shared/rules/schedule";
import { readPay } from "@/shared/rules/shift-terms";

export const repeatChoices = ["none", ...repeatPatterns, "chosen"] as const;

function readCount(text: string): Reading<number> {
  return /^\d+$/.test(text) ? { value: Number(text) } : { refusal: { code: "not_a_count" } };
}

const seriesLength = typed(readCount).pipe(z.int().min(2).max(maxSeriesLength));

/** The fields keep the server's names, so that its refusals land beside them. `startsAt` and `endsAt` are `HH:mm`. */
export const editorSchema = shiftTerms
  .extend({
    siteId: z.string().min(1),
    specialty: z.string().min(1).pipe(shiftTerms.shape.specialty),
    siteDate: typed(readDate),
    startsAt: typed(readTime),
    endsAt: typed(readTime),
    payCents: typed(readPay),
    slots: typed(readCount).pipe(shiftTerms.shape.slots),
    repeat: z.enum(repeatChoices),
    seriesLength: z.string(),
    alsoOn: z.array(calendarDate),
    version: z.int(),
  })
  .superRefine((values, context) => {
    if (values.repeat === "none") return;
    if (values.repeat === "chosen") {
      if (values.alsoOn.length === 0) reportRefusal(context, { code: "too_few", details: { minimum: 1 } }, "alsoOn");
      return;
    }
    const [issue] = seriesLength.safeParse(values.seriesLength, { reportInput: true }).error?.issues ?? [];
    if (issue) reportRefusal(context, issueRefusal(issue), "seriesLength");
  });

export type EditorValues = z.input<typeof editorSchema>;
export type EditorForm = ContractForm<EditorValues, z.output<typeof editorSchema>>;

export function blankValues(siteId: string): EditorValues {
  return {
    siteId,
    specialty: "",
    siteDate: "",
    startsAt: "",
    endsAt: "",
    payCents: "",
    slots: "1",
    description: "",
    requirements: "",
    urgent: false,
    repeat: "none",
    seriesLength: "4",
    alsoOn: [],
    version: 0,
  };
}

export function valuesOf(shift: Shift): EditorValues {
  const { specialty, siteDate, description, requirements, urgent, version, site } = shift;
  return {
    ...blankValues(shift.siteId),
    specialty,
    siteDate,
    description,
    requirements,
    urgent,
    version,
    startsAt: siteTime(shift.startsAt, site.timeZone),
    endsAt: siteTime(shift.endsAt, site.timeZone),
    payCents: moneyAsTyped(shift.payCents),
    slots: String(shift.slots),
  };
}

const typedTimes = z.object({ siteDate: typed(readDate), startsAt: typed(readTime), endsAt: typed(readTime) });

/** The instants that the date and times stand for, once all three can be read. */
export function typedSchedule(values: EditorValues, timeZone: string): Schedule | undefined {
  const { data } = typedTimes.safeParse(values);
  return data && scheduleAt(data.siteDate, data.startsAt, data.endsAt, timeZone);
}

/** The terms that the form stands for, once it is valid. */
export function typedTerms(values: EditorValues, timeZone: string, edited?: Shift): ShiftTerms | undefined {
  const { data } = editorSchema.safeParse(values);
  const schedule = typedSchedule(values, timeZone);
  if (!data || !schedule) return undefined;
  const { siteId, specialty, payCents, slots, description, requirements, urgent } = data;
  const terms = { siteId, specialty, payCents, slots, description, requirements, urgent, ...schedule };
  if (!edited) return terms;
  // Someone may have been confirmed after these were typed, and the form no longer shows them.
  if (edited.taken > 0) return { ...terms, siteId: edited.siteId, specialty: edited.specialty, ...scheduleOf(edited) };
  // The form shows no seconds, and dropping those of an untouched shift would count as a change of time.
  const shown = typedSchedule(valuesOf(edited), edited.site.timeZone);
  return JSON.stringify(shown) === JSON.stringify(schedule) ? { ...terms, ...scheduleOf(edited) } : terms;
}

/** The dates of the series besides the first. */
export function furtherDates(values: EditorValues): string[] {
  if (values.repeat === "none") return [];
  if (values.repeat === "chosen") return values.alsoOn.filter((date) => date !== values.siteDate);
  const length = seriesLength.safeParse(values.seriesLength).data;
  const firstDate = readDate(values.siteDate).value;
  return length && firstDate ? repeatDates(firstDate, values.repeat, length).slice(1) : [];
}
