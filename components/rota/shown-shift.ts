// What the rota says of a shift, in the calendar, the list and the import's preview alike.
import type { TFunction } from "i18next";
import type { StatusTone } from "@/components/ui/status-tone";
import type { RotaShift } from "@/shared/contracts/rota";
import { shortHours } from "@/shared/rules/typed-hours";

/** `exists` marks a shift in a file that the rota has already. */
export type ShownShift = RotaShift & { exists?: boolean };

/** A site or a specialty is named on each shift only when the shifts shown differ in it. */
export interface Labels {
  sites?: Map<string, string>;
  specialties: boolean;
}

export function labelsFor(shifts: readonly ShownShift[], sites: { id: string; name: string }[]): Labels {
  const differIn = (key: "siteId" | "specialty"): boolean => shifts.some((shift) => shift[key] !== shifts[0]?.[key]);
  return {
    sites: differIn("siteId") ? new Map(sites.map(({ id, name }) => [id, name])) : undefined,
    specialties: differIn("specialty"),
  };
}

/** Slots that nobody holds, or is named or personally invited for. */
export const gapsIn = ({ slots, people }: ShownShift): number =>
  Math.max(0, slots - people.filter(({ id }) => id).length);

export const takenIn = ({ people }: ShownShift): number =>
  people.filter(({ standing }) => standing === "confirmed").length;

export function sumOver(shifts: readonly ShownShift[], count: (shift: ShownShift) => number): number {
  return shifts.reduce((sum, shift) => sum + count(shift), 0);
}

export function toneOf(shift: ShownShift): Exclude<StatusTone, "underway"> {
  if (shift.exists || shift.status === "completed") return "neutral";
  if (shift.warnings.length > 0 || (gapsIn(shift) > 0 && !isOfferedWidely(shift))) return "bad";
  return takenIn(shift) < shift.slots ? "waiting" : "good";
}

/** Whether more people hold an invitation than there are free slots, as after an offer to the team. */
export function isOfferedWidely(shift: ShownShift): boolean {
  return shift.offeredTo > shift.slots - takenIn(shift);
}

export interface Words {
  heading: string;
  site?: string;
  people: string[];
  marks: { label: string; tone: "bad" | "waiting" | "neutral" }[];
}

/** `brief` turns "Ana Beatriz Souza" into "Ana S.". */
export function wordsFor(shift: ShownShift, labels: Labels, t: TFunction, brief = false): Words {
  const gaps = gapsIn(shift);
  const marks: Words["marks"] = shift.warnings.map((warning) => ({ label: t(`rota.warning.${warning}`), tone: "bad" }));
  if (shift.exists) marks.push({ label: t("rota.existing"), tone: "neutral" });
  else if (gaps > 0) marks.unshift({ label: t("rota.free", { count: gaps }), tone: "bad" });
  if (isOfferedWidely(shift)) marks.push({ label: t("rota.offered", { people: shift.offeredTo }), tone: "waiting" });
  if (shift.applicantsWaiting > 0) {
    marks.push({ label: t("rota.applicants", { count: shift.applicantsWaiting }), tone: "waiting" });
  }
  return {
    heading: shortHours(shift.hours) + (labels.specialties ? ` ${t(`rota.specialtyShort.${shift.specialty}`)}` : ""),
    site: labels.sites?.get(shift.siteId),
    people: shift.people.map(({ name, standing }) => {
      const shown = brief ? name?.replace(/^(\S+).* (\S)\S*$/u, "$1 $2.") : name;
      return (shown ?? t("common.deletedPerson")) + (standing === "confirmed" ? "" : "?");
    }),
    marks,
  };
}

/** The whole of it in one sentence, for a screen reader. */
export function spokenFor(
  shift: ShownShift,
  day: string,
  { heading, site, people, marks }: Words,
  t: TFunction,
): string {
  const draft = shift.status === "draft" && t("rota.draft");
  return [day, heading, ...people, ...marks.map(({ label }) => label), site, draft].filter(Boolean).join(", ");
}

/** What a press on a shift does. The import's preview has neither. */
export interface Pressing {
  onOpen?: (shift: ShownShift) => void;
  /** Present while shifts are being selected. */
  selection?: { ids: ReadonlySet<string>; toggle: (shifts: readonly ShownShift[]) => void };
}
