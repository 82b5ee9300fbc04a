/** Lower-case words without accents or punctuation, so that `sao joao del rei` is São João del-Rei. */
export function plainWords(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’‘´`\u00ad\u200b-\u200f\u2060\ufeff]/g, "")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** True when two names or addresses differ only in letter case, accents, punctuation or spacing. */
export function sameWords(a: string, b: string): boolean {
  const letters = (text: string): string => plainWords(text).replace(/ /g, "");
  return letters(a) === letters(b);
}
