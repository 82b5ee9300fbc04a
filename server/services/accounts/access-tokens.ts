import { subtle, type webcrypto } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { errors, jwtVerify, SignJWT } from "jose";
import type { Context, Transaction } from "@/server/services/context";
import { signedOut } from "@/server/services/refused";

const accessMinutes = 15;
const mostRemembered = 20_000;

interface Claims {
  /** The sign-in's id. */
  sid: string;
  exp: number;
}

interface Signer {
  key: Promise<webcrypto.CryptoKey>;
  /** Tokens whose signature has been checked. That says nothing of whether their sign-in still stands. */
  genuine: Map<string, Claims>;
}

const signers = new Map<string, Signer>();

function signerOf({ secret }: Context): Signer {
  const signer = signers.get(secret) ?? {
    key: subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, ["sign", "verify"]),
    genuine: new Map(),
  };
  signers.set(secret, signer);
  return signer;
}

export async function accessTokenFor(tx: Transaction, signIn: { id: string; userId: string }): Promise<string> {
  return new SignJWT({ sid: signIn.id })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(signIn.userId)
    .setExpirationTime(addMinutes(tx.now, accessMinutes))
    .sign(await signerOf(tx).key);
}

/** Refuses a token that is forged or has expired. */
export async function signInIdOf(ctx: Context, accessToken: string): Promise<string> {
  const { key, genuine } = signerOf(ctx);
  const now = ctx.clock.now();
  const known = genuine.get(accessToken);
  if (known && known.exp * 1000 > now.getTime()) return known.sid;

  const options = { algorithms: ["HS256"], currentDate: now };
  const { payload } = await jwtVerify<Claims>(accessToken, await key, options).catch((error) => {
    throw error instanceof errors.JOSEError ? signedOut() : error;
  });
  if (genuine.size >= mostRemembered) genuine.clear();
  genuine.set(accessToken, payload);
  return payload.sid;
}
