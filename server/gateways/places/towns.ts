import { getStateCodeByName } from "@brazilian-utils/brazilian-utils/get-state-code-by-name";
import { gazetteer, looseKey, type Gazetteer, type Town } from "@/server/gateways/places/gazetteer";
import { plainWords } from "@/shared/rules/plain-words";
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
function townEnding(words: string[], towns: Gazetteer, uf?: Uf): Town | undefined {
  for (let start = 0; start < words.length; start++) {
    const town = towns.named(words.slice(start).join(" ")).find((candidate) => !uf || candidate.uf === uf);
    if (town) return streetWords.has(words[start - 1] ?? "") ? undefined : town;
  }
  return undefined;
}

/** Finds the town in an address such as `Av. Paulista, 1000 - Bela Vista, São Paulo - SP, 01310-100`. */
export async function townInAddress(address: string): Promise<Town | undefined> {
  const towns = await gazetteer();
  const withoutPostcode = address.replace(/(?:cep:?\s*)?\b\d{2}\.?\d{3}-?\d{3}\b/gi, " ");
  const words = plainWords(withoutPostcode)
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
  const { towns, named } = await gazetteer();
  const key = plainWords(typed);
  const state = splitState(key.split(" "));
  const inState = state?.before.join(" ") ?? "";
  const closestFirst: (() => Town[])[] = [
    () => named(key).filter((town) => town.key === key),
    () => named(inState).filter((town) => town.uf === state?.uf),
    () => named(key),
    () => towns.filter((town) => town.key.startsWith(key)),
    () => towns.filter((town) => town.key.includes(` ${key}`)),
    () => towns.filter((town) => town.uf === state?.uf && town.key.startsWith(inState)),
    () => towns.filter((town) => town.key[0] === key[0] && looseKey(town.key).startsWith(looseKey(key))),
  ];
  const matches = new Set<Town>();
  for (const search of closestFirst) if (matches.size < limit) for (const town of search()) matches.add(town);
  return [...matches].slice(0, limit);
}
