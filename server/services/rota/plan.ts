import { setImmediate } from "node:timers/promises";
import { badValue } from "@/server/services/refused";
import { Answers, type Member, type Setting } from "@/server/services/rota/answers";
import { termsKey, type Wanted } from "@/server/services/rota/drafts";
import { blank } from "@/server/services/rota/reading/cells";
import type { Entry, Problem } from "@/server/services/rota/reading/entries";
import type { SheetReading } from "@/server/services/rota/reading/read-sheet";
import type { RotaShiftView } from "@/shared/contracts/rota";
import type { ImportAnswers, ImportQuestions } from "@/shared/contracts/rota-imports";
import { maxRotaShifts, type Legend } from "@/shared/rules/rota";
import { scheduleAt, type Schedule } from "@/shared/rules/schedule";
import { maxSlots } from "@/shared/rules/shift-terms";
import { timesOf } from "@/shared/rules/typed-hours";

type PlannedShift = Wanted & Pick<RotaShiftView, "hours" | "people"> & { line: number };
type Slots = Omit<PlannedShift, "professionalIds">;

/** Other requests get a turn after this many. */
const entriesInOneTurn = 250;

export interface Plan {
  shifts: PlannedShift[];
  ended: number;
  problems: Problem[];
  warnings: Problem[];
  questions: ImportQuestions;
  legends: Map<string, Legend>;
}

/** Undefined for a day off, and while something about the entry is unknown. */
function slotsOf(entry: Entry, answers: Answers, schedules: Map<string, Schedule>): Slots | undefined {
  const site = answers.siteOf(entry);
  const hours = answers.hoursOf(entry, site);
  if (hours === null) return undefined;
  const siteDate = answers.dateOf(entry);
  const specialty = answers.specialtyOf(entry);
  const payCents = answers.payOf(entry, specialty, hours);
  const people = entry.names.flatMap((name) => personNamed(name, answers.memberOf(name)));
  if (!site || !hours || !siteDate || !specialty || !payCents) return undefined;

  const key = `${siteDate} ${hours} ${site.timeZone}`;
  const schedule = schedules.get(key) ?? scheduleAt(siteDate, ...timesOf(hours), site.timeZone);
  schedules.set(key, schedule);
  const { slots, description = "", requirements = "" } = entry;
  const { startsAt, endsAt } = schedule;
  const { line } = entry.at;
  return {
    siteId: site.id,
    specialty,
    startsAt,
    endsAt,
    siteDate,
    hours,
    payCents,
    slots,
    people,
    description,
    requirements,
    line,
  };
}

function personNamed(name: string, member: Member | null | undefined): Slots["people"] {
  if (member === null) return [];
  return [member ? { ...member, standing: "planned" } : { id: null, name, standing: "unmatched" }];
}

/** A shift holds 20 slots, so more become further shifts. */
function asShifts(all: Slots): PlannedShift[] {
  return Array.from({ length: Math.ceil(all.slots / maxSlots) }, (_, index) => {
    const people = all.people.slice(index * maxSlots, (index + 1) * maxSlots);
    const professionalIds = [...new Set(people.flatMap(({ id }) => id ?? []))];
    return { ...all, slots: Math.min(maxSlots, all.slots - index * maxSlots), people, professionalIds };
  });
}

function chosenSheet(readings: SheetReading[], wanted: string | undefined): SheetReading {
  const chosen = readings.find(({ name }) => readings.length === 1 || name === wanted);
  const question = { at: { line: 1, column: 0, cell: blank }, refusal: { code: "rota_needs_sheet" } } as const;
  return chosen ?? { name: "", entries: [], problems: [question], legend: {} };
}

/** The shifts that a file and the answers to it stand for, soonest first. */
export async function planImport(
  readings: SheetReading[],
  given: ImportAnswers,
  setting: Setting,
  now: Date,
): Promise<Plan> {
  const reading = chosenSheet(readings, given.sheet);
  const answers = new Answers(reading, given, setting);
  const schedules = new Map<string, Schedule>();
  const byTerms = new Map<string, Slots>();
  const ended = new Set<string>();
  let shiftCount = 0;
  for (const [index, entry] of reading.entries.entries()) {
    if (index % entriesInOneTurn === entriesInOneTurn - 1) await setImmediate();
    const more = slotsOf(entry, answers, schedules);
    if (!more) continue;
    const key = termsKey(more);
    if (now >= more.endsAt) {
      ended.add(key);
      continue;
    }
    const all = byTerms.get(key) ?? { ...more, slots: 0, people: [] };
    byTerms.set(key, all);
    shiftCount += Math.ceil((all.slots + more.slots) / maxSlots) - Math.ceil(all.slots / maxSlots);
    if (shiftCount > maxRotaShifts)
      throw badValue({ code: "rota_too_many", details: { maximum: maxRotaShifts } }, "file");
    all.slots += more.slots;
    all.people.push(...more.people);
    all.description ||= more.description;
    all.requirements ||= more.requirements;
  }
  return {
    shifts: [...byTerms.values()].flatMap(asShifts).sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime()),
    ended: ended.size,
    // Every post on a row with an impossible date reports the same cell.
    problems: [
      ...new Map(answers.problems.map((one) => [`${one.at.line} ${one.at.column} ${one.refusal.code}`, one])).values(),
    ].sort((a, b) => a.at.line - b.at.line || a.at.column - b.at.column),
    warnings: answers.warnings,
    questions: { ...answers.questions(), sheets: readings.length > 1 ? readings.map(({ name }) => name) : [] },
    legends: answers.legends,
  };
}
