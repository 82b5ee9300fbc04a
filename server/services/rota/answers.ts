// Completes what a file says with the manager's answers. Whatever neither gives is asked for, and never guessed.
import { isExists } from "date-fns/isExists";
import type { SiteRow } from "@/server/services/posting/site";
import { plainText } from "@/server/services/rota/reading/cells";
import type { NamedMonth } from "@/server/services/rota/reading/days";
import type { Entry, Problem, Spot } from "@/server/services/rota/reading/entries";
import { codeKey } from "@/server/services/rota/reading/legend";
import type { SheetReading } from "@/server/services/rota/reading/read-sheet";
import { specialtyIn, weekdaysOf } from "@/server/services/rota/reading/words";
import type { ImportAnswers, ImportQuestions } from "@/shared/contracts/rota-imports";
import { groupedBy } from "@/shared/rules/grouped";
import { monthsAfter, yearOf } from "@/shared/rules/months";
import type { RefusalCode } from "@/shared/rules/refusal";
import type { Legend } from "@/shared/rules/rota";
import type { ClockHours } from "@/shared/rules/typed-hours";
import type { Specialty } from "@/shared/rules/vocabulary";

export type ImportSite = Pick<SiteRow, "id" | "name" | "timeZone"> & { legend: Legend | null };

export interface Member {
  id: string;
  name: string;
}

/** What the organisation has, against which the file's words are matched. */
export interface Setting {
  sites: ImportSite[];
  team: Member[];
}

/** Finds the one thing with a name, ignoring case and accents. Two that share it are neither. */
function byName<Named extends { name: string }>(all: Named[]): Map<string, Named> {
  const alone = groupedBy(all, ({ name }) => plainText(name)).filter((namesakes) => namesakes.length === 1);
  return new Map(alone.map(([one]) => [plainText(one.name), one]));
}

function keyedBy<Value>(keyOf: (text: string) => string, given: Record<string, Value> = {}): Map<string, Value> {
  return new Map(Object.entries(given).map(([text, value]) => [keyOf(text), value]));
}

const twoDigits = (value: number): string => String(value).padStart(2, "0");
const monthText = ({ year, month }: NamedMonth): string => `${year ?? ""}-${twoDigits(month)}`;

/** The month's own year, except that December's rota may run into January, and January's begin in December. */
function yearFor(month: number, rotaMonth: string): number {
  return yearOf(rotaMonth) + Math.trunc((Number(rotaMonth.slice(5)) - month) / 11);
}

/** 04/01, 04/02 and 04/03 under a title of April. Past the 12th, such a file has dates that do not exist. */
function seemsMonthFirst(entries: Entry[]): boolean {
  const repeatsTitle = entries.every(({ day, titleMonth }) => day.day === titleMonth?.month);
  return repeatsTitle && new Set(entries.map(({ day }) => day.month)).size > 1;
}

const mostQuestionsOfAKind = 200;

export class Answers {
  readonly problems: Problem[];
  readonly warnings: Problem[] = [];
  /** The codes that each site's shifts used, to be remembered for it. */
  readonly legends = new Map<string, Legend>();

  private readonly asks = new Set<ImportQuestions["asks"][number]>();
  private readonly codes = new Map<string, ClockHours | null | undefined>();
  private readonly pays = new Map<string, ImportQuestions["pays"][number]>();
  private readonly names = new Map<string, { name: string; slots: number }>();
  private readonly unknown = { sites: new Map<string, string>(), specialties: new Map<string, string>() };
  private readonly reported = new Set<string>();
  private readonly month: string | undefined;
  private readonly hasManyMonths: boolean;
  private readonly namesSomeSite: boolean;
  private readonly known;

  constructor(
    reading: SheetReading,
    private readonly given: ImportAnswers,
    private readonly setting: Setting,
  ) {
    this.problems = [...reading.problems];
    if (reading.entries[0] && seemsMonthFirst(reading.entries))
      this.lacks("rota_month_first", reading.entries[0].dayAt);
    this.known = {
      siteByName: byName(setting.sites),
      memberByName: byName(setting.team),
      legend: new Map([...Object.entries(reading.legend), ...keyedBy(codeKey, given.legend)]),
      sites: keyedBy(plainText, given.sites),
      specialties: keyedBy(plainText, given.specialties),
      names: keyedBy(plainText, given.names),
    };
    const titles = [...new Set(reading.entries.map(({ titleMonth }) => titleMonth))].filter((title) => !!title);
    const firstTitle = titles.find(({ year }) => year);
    this.hasManyMonths = new Set(titles.map(({ month }) => month)).size > 1;
    // Days from the 26th to the 25th under "April" may begin in March or in April.
    const spansTwo = reading.entries.some(({ monthsOn }) => monthsOn);
    this.month = given.month ?? (firstTitle && !spansTwo ? monthText(firstTitle) : undefined);
    this.namesSomeSite = reading.entries.some(({ site }) => site && this.known.siteByName.has(site.cell.plain));
  }

  /** Reports a missing answer once, at the first cell that needs it. */
  private lacks(code: RefusalCode, at: Spot, about = ""): undefined {
    if (!this.reported.has(code + about)) this.problems.push({ at, refusal: { code } });
    this.reported.add(code + about);
  }

  siteOf({ site: written, at }: Entry): ImportSite | undefined {
    const { sites } = this.setting;
    const byId = (siteId?: string): ImportSite | undefined => sites.find(({ id }) => id === siteId);
    if (!written) {
      this.asks.add("site");
      return (sites.length === 1 ? sites[0] : byId(this.given.siteId)) ?? this.lacks("rota_needs_site", at);
    }
    const { plain, text } = written.cell;
    const named = this.known.siteByName.get(plain);
    if (named) return named;
    this.unknown.sites.set(plain, text.slice(0, 200));
    // A column that names none of the sites is about something else, such as wards.
    const answer = this.known.sites.get(plain) ?? (this.namesSomeSite ? undefined : this.given.siteId);
    return byId(answer) ?? this.lacks("rota_unknown_site", written, plain);
  }

  /** Null for a day off. */
  hoursOf(entry: Entry, site: ImportSite | undefined): ClockHours | null | undefined {
    if (!entry.code) return entry.hours;
    const code = codeKey(entry.code.plain);
    const hours = this.known.legend.has(code) ? this.known.legend.get(code) : site?.legend?.[code];
    // Known at one site and not at another, it is still a question.
    if (hours === undefined || !this.codes.has(code)) this.codes.set(code, hours);
    if (hours === undefined) return this.lacks("rota_unknown_code", { ...entry.at, cell: entry.code }, code);
    // "(E)" stands for a column with no heading, which is another in the next file.
    if (site && !code.startsWith("(")) {
      this.legends.set(site.id, Object.assign(this.legends.get(site.id) ?? {}, { [code]: hours }));
    }
    return hours;
  }

  dateOf({ day, dayAt, monthsOn = 0, fromAbove, titleMonth, weekday }: Entry): string | undefined {
    if (fromAbove) this.asks.add("dateFromAbove");
    if (fromAbove && !this.given.dateFromAbove) return this.lacks("rota_needs_date", dayAt);
    let { month, year } = day;
    if (this.hasManyMonths && titleMonth && monthsOn === 0) {
      month ??= titleMonth.month;
      if (titleMonth.year) year ??= yearFor(month, monthText(titleMonth));
    }
    if (month === undefined || year === undefined) {
      this.asks.add("month");
      if (!this.month) return this.lacks("rota_needs_month", dayAt);
      const rotaMonth = monthsAfter(this.month, monthsOn);
      month ??= Number(rotaMonth.slice(5));
      year = yearFor(month, rotaMonth);
    }
    const isThisCentury = year >= 2000 && year < 2100;
    if (!isThisCentury || !isExists(year, month - 1, day.day)) {
      return void this.problems.push({
        at: dayAt,
        refusal: { code: isThisCentury ? "date_not_in_calendar" : "date_year" },
      });
    }
    const date = `${monthText({ year, month })}-${twoDigits(day.day)}`;
    const written = weekday ? weekdaysOf(weekday) : [];
    if (written.length > 0 && this.warnings.length === 0 && !written.includes(new Date(date).getUTCDay())) {
      this.warnings.push({ at: dayAt, refusal: { code: "rota_other_weekday", details: { date } } });
    }
    return date;
  }

  specialtyOf({ specialty: written, at }: Entry): Specialty | undefined {
    if (!written) {
      this.asks.add("specialty");
      return this.given.specialty ?? this.lacks("rota_needs_specialty", at);
    }
    const { plain, text } = written.cell;
    const named = specialtyIn(written.cell);
    if (!named) this.unknown.specialties.set(plain, text.slice(0, 200));
    return named ?? this.known.specialties.get(plain) ?? this.lacks("rota_unknown_specialty", written, plain);
  }

  payOf(entry: Entry, specialty: Specialty | undefined, hours: ClockHours | undefined): number | undefined {
    if (entry.payCents) return entry.payCents;
    const key = `${specialty ?? ""} ${hours ?? ""}`.trim();
    this.pays.set(key, { key, specialty, hours });
    return this.given.pays?.[key] ?? this.given.payCents ?? this.lacks("rota_needs_pay", entry.at);
  }

  /** Null where the manager chose to leave the slot free. An unmatched name stops nothing. */
  memberOf(name: string): Member | null | undefined {
    const plain = plainText(name);
    const member = this.known.memberByName.get(plain);
    if (!member) this.names.set(plain, { name, slots: (this.names.get(plain)?.slots ?? 0) + 1 });
    const answer = this.known.names.get(plain);
    return answer === null ? null : answer ? this.setting.team.find(({ id }) => id === answer) : member;
  }

  questions(): Omit<ImportQuestions, "sheets"> {
    const first = <Item>(items: Iterable<Item>): Item[] => [...items].slice(0, mostQuestionsOfAKind);
    return {
      asks: [...this.asks],
      month: this.month ?? null,
      codes: first(this.codes).map(([code, hours]) => ({ code, hours })),
      pays: first(this.pays.values()),
      names: first(this.names.values()),
      sites: first(this.unknown.sites.values()),
      specialties: first(this.unknown.specialties.values()),
    };
  }
}
