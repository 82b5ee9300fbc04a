// PostgreSQL patterns that find a person in what others typed. Letters are spelled out, since the server's locale may
// know neither the case nor the word boundaries of accented ones.

export interface Identity {
  name: string;
  /** Phone, CPF, e-mail and Pix key, as stored. */
  contacts: string[];
}

const accented = "áàâãäéèêëíìîïóòôõöúùûüçñ";
const particles = ["das", "dos"];
const shortestName = 3;
const wordCharacter = "[0-9A-Za-zÀ-ÿ]";

const baseOf = (letter: string): string => letter.normalize("NFD").charAt(0);

function anySpelling(text: string): string {
  return [...text.normalize().toLowerCase()]
    .map((character) => {
      if (character === " ") return "\\s+";
      if (!/[a-z]/.test(baseOf(character))) return character.replace(/[\\^$.*+?()[\]{}|]/, "\\$&");
      const forms =
        character + baseOf(character) + [...accented].filter((form) => baseOf(form) === baseOf(character)).join("");
      return `[${forms}${forms.toUpperCase()}]`;
    })
    .join("");
}

function contactPattern(contact: string): string {
  const digits = /^(?:\+55)?(\d+)$/.exec(contact)?.[1];
  return digits ? `(?:\\+?55 ?)?\\(?${[...digits].join("[ ().-]*")}` : anySpelling(contact);
}

function anyOf(names: string[], contacts: string[]): string {
  const forms = [
    ...contacts.filter(Boolean).map(contactPattern),
    ...names.filter((name) => name.length >= shortestName).map(anySpelling),
  ];
  // With nothing to look for, an empty group would match everywhere.
  return `(?<!${wordCharacter})(?:${forms.join("|") || "$^."})(?!${wordCharacter})`;
}

/** The whole name, or its first and last words. For texts about anything, where "Paulo" may be a city. */
export function clearMention({ name, contacts }: Identity): string {
  const words = name.split(/\s+/);
  return anyOf([words.join(" "), `${words[0]} ${words.at(-1)}`.trim()], contacts);
}

/** Any word of the name too. For texts on the person's own work, where "Ana" is them. */
export function anyMention({ name, contacts }: Identity): string {
  const words = name.split(/\s+/);
  const telling = words.filter((word) => !particles.includes(word.toLowerCase()));
  return anyOf([words.join(" "), ...telling], contacts);
}
