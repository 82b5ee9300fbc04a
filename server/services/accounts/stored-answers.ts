import { subtle, type webcrypto } from "node:crypto";
import { arrayOverlaps } from "drizzle-orm";
import { compactDecrypt, CompactEncrypt } from "jose";
import { answeredWrites } from "@/drizzle/requests";
import { keyedHash, type Context, type Transaction } from "@/server/services/context";

/** The fields of an answer that can tell whom it is about. */
const tellingField = /^id$|Id$|[nN]ame$|[pP]hone$|^email$/;

const sealingKeys = new Map<string, Promise<webcrypto.CryptoKey>>();

function sealingKey(ctx: Context): Promise<webcrypto.CryptoKey> {
  const bytes = (): Buffer => Buffer.from(keyedHash(ctx, "answers", ""), "base64url");
  const key = sealingKeys.get(ctx.secret) ?? subtle.importKey("raw", bytes(), "AES-GCM", false, ["encrypt", "decrypt"]);
  sealingKeys.set(ctx.secret, key);
  return key;
}

const mentionOf = (ctx: Context, value: string): string => keyedHash(ctx, "mention", value).slice(0, 10);

/** An answer can hold an invite code or other people's data, so it is never stored in clear. */
export async function sealBody(
  ctx: Context,
  body: unknown,
): Promise<{ sealedBody: string | null; mentions: string[] }> {
  if (body === undefined) return { sealedBody: null, mentions: [] };
  const telling = new Set<string>();
  const json = JSON.stringify(body, (field, value: unknown) => {
    if (typeof value === "string" && tellingField.test(field)) telling.add(value);
    return value;
  });
  const sealedBody = await new CompactEncrypt(Buffer.from(json))
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .encrypt(await sealingKey(ctx));
  return { sealedBody, mentions: [...telling].map((value) => mentionOf(ctx, value)) };
}

export async function unsealBody(ctx: Context, sealedBody: string | null): Promise<unknown> {
  if (!sealedBody) return undefined;
  const { plaintext } = await compactDecrypt(sealedBody, await sealingKey(ctx));
  return JSON.parse(Buffer.from(plaintext).toString());
}

/** Erases everyone's stored answers that hold one of these ids, names or contacts, so that no repeat shows them again. */
export async function eraseAnswersMentioning(tx: Transaction, values: string[]): Promise<void> {
  const mentions = values.filter(Boolean).map((value) => mentionOf(tx, value));
  await tx.db
    .update(answeredWrites)
    .set({ status: null, sealedBody: null, mentions: [] })
    .where(arrayOverlaps(answeredWrites.mentions, mentions));
}
