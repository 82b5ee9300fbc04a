import { randomInt } from "node:crypto";
import { keyedHash, type Context } from "@/server/services/context";

/** Without the characters that are mistaken for one another when read out: 0, O, 1, I and L. */
const codeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

function codeHalf(): string {
  return Array.from({ length: 5 }, () => codeAlphabet.charAt(randomInt(codeAlphabet.length))).join("");
}

export function newCode(): string {
  return `${codeHalf()}-${codeHalf()}`;
}

/** The same in any letter case, with or without the hyphen. */
export function hashCode(ctx: Context, purpose: "invite" | "reset", code: string): string {
  return keyedHash(ctx, purpose, code.toUpperCase().replace(/[^0-9A-Z]/g, ""));
}
