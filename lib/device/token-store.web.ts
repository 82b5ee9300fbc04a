// A browser has no store that scripts cannot read. The refresh token stays in an HttpOnly cookie, the access token in memory.
import { refreshTransportHeader } from "@/shared/contracts/accounts";

export const tokenTransportHeaders: Record<string, string> = { [refreshTransportHeader]: "cookie" };

export async function loadTokens(): Promise<undefined> {}

export async function storeTokens(): Promise<void> {}
