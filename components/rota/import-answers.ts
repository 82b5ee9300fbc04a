// The manager's answers to an import's questions, as she types them, and as the server takes them.
import type { SentAnswers } from "@/hooks/rota-import";
import type { ImportQuestions } from "@/shared/contracts/rota-imports";
import type { Reading } from "@/shared/rules/refusal";
import { readPay } from "@/shared/rules/shift-terms";
import { readHours } from "@/shared/rules/typed-hours";
import type { Specialty } from "@/shared/rules/vocabulary";

export interface TypedAnswers extends Pick<SentAnswers, "sheet" | "month" | "siteId" | "specialty"> {
  dateFromAbove: boolean;
  pay: string;
  payByKind: boolean;
  pays: Record<string, string>;
  /** Null for a day off. */
  codes: Record<string, string | null>;
  names: Record<string, string | null>;
  sites: Record<string, string>;
  specialties: Record<string, Specialty>;
}

export const noAnswers: TypedAnswers = {
  dateFromAbove: false,
  pay: "",
  payByKind: false,
  pays: {},
  codes: {},
  names: {},
  sites: {},
  specialties: {},
};

/** The texts that can be read, as a JSON object of their values. */
function readEach<Value>(texts: Record<string, string | null>, read: (text: string) => Reading<Value>): string {
  const values = Object.entries(texts).map(([key, text]) => [key, text === null ? null : read(text).value]);
  return JSON.stringify(Object.fromEntries(values));
}

export function sentAnswers({
  pay,
  payByKind,
  pays,
  codes,
  names,
  sites,
  specialties,
  ...plain
}: TypedAnswers): SentAnswers {
  return {
    ...plain,
    ...(payByKind ? { pays: readEach(pays, readPay) } : { payCents: readPay(pay).value }),
    legend: readEach(codes, readHours),
    names: JSON.stringify(names),
    sites: JSON.stringify(sites),
    specialties: JSON.stringify(specialties),
  };
}

/** A code half retyped is not sent, and the server would quietly use the hours that it remembers. */
export function hasUnreadCode({ codes }: TypedAnswers, questions: ImportQuestions): boolean {
  return questions.codes.some(({ code }) => typeof codes[code] === "string" && readHours(codes[code]).refusal);
}

/** A problem that a field on the screen answers, as against one that needs the file corrected. */
export const isQuestion = ({ code }: { code: string }): boolean => /^rota_(needs|unknown)_/.test(code);
