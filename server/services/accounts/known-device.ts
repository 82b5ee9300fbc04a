// A device that has signed in holds a token that says so. It opens nothing: its holder's guesses are only counted apart.
import { keyedHash, type Context } from "@/server/services/context";

const proofOf = (ctx: Context, userId: string, deviceId: string): string =>
  keyedHash(ctx, "device", `${userId} ${deviceId}`).slice(0, 22);

export function deviceTokenFor(ctx: Context, signIn: { id: string; userId: string }): string {
  const deviceId = signIn.id.slice(-12);
  return `${deviceId}.${proofOf(ctx, signIn.userId, deviceId)}`;
}

/** The token that is this user's, among those of everyone who shares the device. They are separated by spaces. */
export function ownDeviceToken(ctx: Context, userId: string, deviceTokens = ""): string | undefined {
  return deviceTokens.split(" ").find((token) => {
    const [deviceId = "", proof] = token.split(".");
    return proof === proofOf(ctx, userId, deviceId);
  });
}
