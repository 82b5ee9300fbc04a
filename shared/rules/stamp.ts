import { getStates } from "@brazilian-utils/brazilian-utils/get-states";
import { plainWords } from "@/shared/rules/plain-words";
import { visibleText } from "@/shared/rules/typed-text";
import { type Category, type CouncilType, type Uf, ufs } from "@/shared/rules/vocabulary";

/** What a stamp says besides the number. */
export interface Stamp {
  councilType?: CouncilType;
  councilUf?: Uf;
  category?: Category;
}

/** A registration as written, taken apart but not yet judged. */
export interface StampParts {
  council?: { name: string; councilType: CouncilType };
  /** Each run of digits, with the punctuation inside it. */
  numbers: string[];
  states: Uf[];
  categories: Category[];
  /** Every other word or sign. */
  marks: string[];
}

export const councilCategories: Record<CouncilType, readonly Category[]> = {
  COREN: ["ENF", "TE", "AE", "OBST"],
  CRM: [],
  OTHER: ["F", "TO"],
  NONE: [],
};

// prettier-ignore
const medicalCouncilStates: Record<string, Uf> = {
  CREMAL: "AL", CREMAM: "AM", CREMEB: "BA", CREMEC: "CE", CREMEGO: "GO", CREMEPA: "PA", CREMEPE: "PE",
  CREMERJ: "RJ", CREMERN: "RN", CREMERO: "RO", CREMERS: "RS", CREMESC: "SC", CREMESE: "SE", CREMESP: "SP",
};

const statesByName = new Map(getStates().map(({ name, code }) => [plainWords(name).toUpperCase(), code]));

/** The longest first, so that Mato Grosso do Sul is not read as Mato Grosso. */
const stateNames = [...statesByName.keys()].sort((a, b) => b.length - a.length);
const spelledState = new RegExp(`(?:\\bD[AEO] )?(${stateNames.join("|")})(?![A-Z])`, "g");

const otherCouncils = ["CREFITO", "CREFONO", "CREF", "CRBM", "CRESS", "CRFA", "CRF", "CRN", "CRO", "CRP", "CRTR"];

const councilName = new RegExp(`\\b(COREN|CRM|${otherCouncils.join("|")})(${ufs.join("|")})?(?![A-Z])`);

// A technician's title ends in "de enfermagem", which must never be read as a nurse's.
const spelledCategories: [RegExp, Category][] = [
  [/\bTEC(?:NIC[OA])?\b\.?(?: ?(?:DE |EM )?ENF(?:ERMAGEM)?\b)?/g, "TE"],
  [/\bAUX(?:ILIAR)?\b\.?(?: ?(?:DE |EM )?ENF(?:ERMAGEM)?\b)?/g, "AE"],
  [/\bENFERMEIR[OA]\b/g, "ENF"],
  [/\bOBSTETRIZ\b/g, "OBST"],
  [/\bFISIOTERAPEUTA\b/g, "F"],
];

const numberLabels = /\b(?:N[OR]?|NUM|NUMERO|INSCRICAO|REGISTRO)(?![A-Z])/g;

/** Upper case, without accents or labels such as `nº`, and with one spelling for each council and category. */
function plainStamp(text: string): string {
  const upper = visibleText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036fºª°№]/g, "")
    .toUpperCase()
    .replace(/\bCREM[A-Z]+/, (name) => (name in medicalCouncilStates ? `CRM ${medicalCouncilStates[name]}` : name));
  const abbreviated = spelledCategories.reduce((rest, [title, category]) => rest.replace(title, `${category} `), upper);
  return abbreviated.replace(numberLabels, " ");
}

/** Parts the council's name from what follows it. A stamp opens with its owner's name, which is dropped. */
function splitAtCouncil(plain: string): { council?: StampParts["council"]; rest: string } {
  const match = councilName.exec(plain);
  if (!match) return { rest: plain };
  const [whole, name = "", joinedUf = ""] = match;
  const before = plain.slice(0, match.index);
  return {
    council: { name, councilType: name === "COREN" || name === "CRM" ? name : "OTHER" },
    rest: `${/\d|\bEME\b/.test(before) ? before : ""} ${joinedUf} ${plain.slice(match.index + whole.length)}`,
  };
}

/** Takes a registration apart. `chosenType` settles what the text leaves open. */
export function stampParts(text: string, chosenType?: CouncilType): StampParts {
  const { council, rest } = splitAtCouncil(plainStamp(text));
  const councilType = council?.councilType ?? chosenType;
  const known = councilType ? councilCategories[councilType] : Object.values(councilCategories).flat();
  const parts: StampParts = { council, numbers: [], states: [], categories: [], marks: [] };

  // The 3 of CREFITO-3/123456-F is a region, and no part of the number.
  const region = council ? /^[ /-]*\d\d?[ /:-]+(?=\d{4}|\d+\.\d)/ : /^\d\d? ?\/ ?(?=\d)/;
  const registration = (councilType === "OTHER" ? rest.replace(region, "") : rest).replace(spelledState, " ");
  for (const [, name = ""] of rest.matchAll(spelledState)) parts.states.push(statesByName.get(name) as Uf);

  for (const token of registration.match(/\d+(?:[ .,-]+\d+)*|[A-Z]+|[^\s.,:;/()#|-]+/g) ?? []) {
    // After a CREFITO number, TO is an occupational therapist. Anywhere else it is Tocantins.
    const endsCrefitoNumber =
      (council ? council.name === "CREFITO" : councilType === "OTHER") &&
      parts.numbers.length > 0 &&
      parts.categories.length === 0;
    const state = token === "TO" && endsCrefitoNumber ? undefined : ufs.find((uf) => uf === token);
    const category = known.find((each) => each === token);

    if (/^\d/.test(token)) parts.numbers.push(token);
    else if (state) parts.states.push(state);
    else if (category) parts.categories.push(category);
    else parts.marks.push(token);
  }
  return parts;
}

function onlyOne<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** The council, state and category that a pasted stamp names, to fill a form. What is absent or in doubt is left out. */
export function readStamp(text: string): Stamp {
  const { council, numbers, states, categories } = stampParts(text);
  if (!council && numbers.length === 0) return {};

  const category = onlyOne(categories);
  const categoryCouncil = category && (councilCategories.COREN.includes(category) ? "COREN" : "OTHER");
  const councilType = council?.councilType ?? categoryCouncil;
  const mayBeTherapist = !councilType && !/tocantins/i.test(text);
  const councilUf = onlyOne(states.filter((state) => !(state === "TO" && mayBeTherapist)));
  return { ...(councilType && { councilType }), ...(councilUf && { councilUf }), ...(category && { category }) };
}

export type StampFields = Record<keyof Stamp, string>;

/**
 * A form's fields after its number changes from `before` to `after`. Half a word can read as something else, as the
 * `Pa` of Paraná does, so a field that the text no longer fills goes back to what was chosen by hand.
 */
export function fieldsAfterTyping(before: string, after: string, byHand: Partial<StampFields>): Partial<StampFields> {
  const withdrawn = Object.keys(readStamp(before)).map((field) => [field, byHand[field as keyof Stamp] ?? ""]);
  return { ...Object.fromEntries(withdrawn), ...readStamp(after) };
}
