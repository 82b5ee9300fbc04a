import { getStateCodeByName } from "@brazilian-utils/brazilian-utils/get-state-code-by-name";
import { gazetteer, searchKey, type Town } from "@/server/gateways/places/gazetteer";
import { type Uf, ufs } from "@/shared/rules/vocabulary";

const streetWords = new Set(["rua", "r", "avenida", "av", "alameda", "al", "praca", "travessa", "rodovia", "estrada"]);
/** "Rio Grande do Norte" and "Mato Grosso do Sul". */
const longestStateWords = 4;

/** The state that the words end in, by its code or its name, and the words before it. */
function splitState(words: string[]): { uf: Uf; before: string[] } | undefined {
  for (let size = Math.min(longestStateWords, words.length); size >= 1; size--) {
    const ending = words.slice(-size).join(" ");
    const uf = ufs.find((code) => code.toLowerCase() === ending) ?? getStateCodeByName(ending);
    if (uf) return { uf, before: words.slice(0, -size) };
  }
  return undefined;
}

/** The town that the words end in: the longest name, then the most prominent. A street named after one is not it. */
function townEnding(words: string[], towns: readonly Town[], uf?: Uf): Town | undefined {
  const text = ` ${words.join(" ")}`;
  const [town] = towns
    .filter((candidate) => (!uf || candidate.uf === uf) && text.endsWith(` ${candidate.key}`))
    .sort((a, b) => b.key.length - a.key.length);
  const wordBefore = town && words.at(-town.key.split(" ").length - 1);
  return wordBefore && streetWords.has(wordBefore) ? undefined : town;
}

/** Finds the town in an address such as `Av. Paulista, 1000 - Bela Vista, São Paulo - SP, 01310-100`. */
export async function townInAddress(address: string): Promise<Town | undefined> {
  const towns = await gazetteer();
  const withoutPostcode = address.replace(/(?:cep:?\s*)?\b\d{2}\.?\d{3}-?\d{3}\b/gi, " ");
  const words = searchKey(withoutPostcode)
    .replace(/ bra[sz]il$/, "")
    .split(" ");
  // A floor or a landmark may follow the state, so the last "town, state" is looked for anywhere.
  for (let end = words.length; end > 1; end--) {
    const state = splitState(words.slice(0, end));
    const town = state && townEnding(state.before, towns, state.uf);
    if (town) return town;
  }
  return townEnding(words, towns);
}

/** Towns by name, with or without accents and a state after it. With nothing typed, the largest. */
export async function searchTowns(typed: string, limit: number): Promise<Town[]> {
  const towns = await gazetteer();
  const key = searchKey(typed);
  const state = splitState(key.split(" "));
  const inState = state?.before.join(" ");
  const closestFirst: ((town: Town) => boolean)[] = [
    (town) => town.key === key,
    (town) => town.key.startsWith(key),
    (town) => town.key.includes(` ${key}`),
    (town) => town.uf === state?.uf && town.key === inState,
    (town) => town.uf === state?.uf && town.key.startsWith(inState ?? ""),
  ];
  return [...new Set(closestFirst.flatMap((matches) => towns.filter(matches)))].slice(0, limit);
}
