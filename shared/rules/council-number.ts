import type { Reading, Refusal } from "@/shared/rules/refusal";
import { type StampParts, stampParts } from "@/shared/rules/stamp";
import type { Category, CouncilType, Uf } from "@/shared/rules/vocabulary";

export interface CouncilNumber {
  /** 4 to 10 digits, with leading zeros only to reach 4, so that one registration has one spelling. */
  number: string;
  category?: Category;
  /** Held in a second state, under the first state's number. */
  secondary: boolean;
  provisional: boolean;
}

export interface ChosenCouncil {
  councilType: CouncilType;
  councilUf?: Uf | null;
}

const fewestDigits = 4;
const mostDigits = 10;
const secondaryMarks = ["IS", "S"];
const provisionalMarks = ["P"];

const plainNumber = /^(?:\d+|\d{1,3}(?:[., ]\d{3})+)$/;
/** Rio's medical council writes `52.12345-6`: a prefix of its own, and a last digit set apart. */
const rioPrefix = /^52(?:[ .-]+(?=[\d.]{4})|(?=(?:\D*\d){6}))/;

function otherCouncil({ council }: StampParts, { councilType }: ChosenCouncil): Refusal | undefined {
  if (!council || council.councilType === councilType) return undefined;
  return { code: "council_number_other_council", details: { council: council.name } };
}

function otherState({ states }: StampParts, { councilUf }: ChosenCouncil): Refusal | undefined {
  const typedUf = states.find((state) => state !== councilUf);
  return typedUf && councilUf ? { code: "council_number_other_state", details: { typedUf, councilUf } } : undefined;
}

function notOneRegistration({ numbers, states, categories, marks }: StampParts): Refusal | undefined {
  if (marks.includes("EME")) return { code: "council_number_student" };
  if (numbers.length === 0) return { code: "council_number_format" };
  if (numbers.length > 1) return { code: "council_number_several" };
  const [first, second] = new Set(states);
  if (first && second) return { code: "council_number_two_states", details: { first, second } };
  if (new Set(categories).size > 1) return { code: "council_number_two_categories" };
  const mark = marks.find((each) => !secondaryMarks.includes(each) && !provisionalMarks.includes(each));
  return mark ? { code: "council_number_unknown_mark", details: { mark } } : undefined;
}

function readDigits(written: string, { councilType, councilUf }: ChosenCouncil): Reading<string> {
  const inRio = councilType === "CRM" && councilUf === "RJ";
  const own = inRio ? written.replace(rioPrefix, "") : written;
  if (!plainNumber.test(inRio ? own.replace(/[ .-]+\d$/, "") : own)) {
    return { refusal: { code: "council_number_several" } };
  }

  const digits = own.replace(/\D/g, "");
  const significant = digits.replace(/^0+/, "");
  const padded = significant.padStart(fewestDigits, "0");
  if (!significant) return { refusal: { code: "council_number_format" } };
  if (digits.length < fewestDigits) return { refusal: { code: "council_number_short", details: { padded } } };
  return significant.length > mostDigits ? { refusal: { code: "council_number_long" } } : { value: padded };
}

/** A registration, bare or as on a stamp. Whatever the text says of council and state must agree with those chosen. */
export function readCouncilNumber(text: string, chosen: ChosenCouncil): Reading<CouncilNumber> {
  const parts = stampParts(text, chosen.councilType);
  const refusal = otherCouncil(parts, chosen) ?? notOneRegistration(parts) ?? otherState(parts, chosen);
  if (refusal) return { refusal };

  const digits = readDigits(parts.numbers[0] ?? "", chosen);
  if (digits.refusal) return digits;
  return {
    value: {
      number: digits.value,
      category: parts.categories[0],
      secondary: parts.marks.some((mark) => secondaryMarks.includes(mark)),
      provisional: parts.marks.some((mark) => provisionalMarks.includes(mark)),
    },
  };
}
