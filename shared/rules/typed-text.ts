const invisibleMarks = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const dashes = /[\u2010-\u2015\u2212\ufe63\uff0d]/g;

/** What the person saw on screen: no invisible marks from a paste, one kind of hyphen, single spaces. */
export function visibleText(text: string): string {
  return text.replace(invisibleMarks, "").replace(dashes, "-").replace(/\s+/g, " ").trim();
}

/** A CPF or CNPJ without its mask. Anything that is not part of a mask stays, so that it can be refused. */
export function withoutMask(text: string): string {
  return visibleText(text).replace(/[ ./-]/g, "");
}
