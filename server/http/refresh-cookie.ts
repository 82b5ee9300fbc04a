import { parse } from "cookie";
import type { CookieOptions, Request, Response } from "express";
import { signInIdleDays, type Tokens } from "@/server/services/accounts/tokens";
import { refreshTransportHeader } from "@/shared/contracts/accounts";
import { apiBasePath } from "@/shared/contracts/route";

const cookieName = "refresh_token";

interface Exchange {
  request: Request;
  response: Response;
}

/** Another site cannot set this header, so it cannot use the cookie either. */
const wantsCookie = (request: Request): boolean => request.get(refreshTransportHeader) === "cookie";

function cookieOptions(request: Request): CookieOptions {
  const secure = request.secure || request.get("origin")?.startsWith("https:");
  return { httpOnly: true, sameSite: "strict", secure, path: `${apiBasePath}/auth` };
}

/** Moves the refresh token out of the answer and into a cookie, for a client that asked for that. */
export function handOver<Issued extends Tokens>(
  { request, response }: Exchange,
  issued: Issued,
): Omit<Issued, "refreshToken"> & { refreshToken?: string } {
  if (!wantsCookie(request)) return issued;
  response.cookie(cookieName, issued.refreshToken, { ...cookieOptions(request), maxAge: signInIdleDays * 86_400_000 });
  return { ...issued, refreshToken: undefined };
}

export function presentedToken({ request, body }: Exchange & { body: { refreshToken?: string } }): string | undefined {
  return wantsCookie(request) ? parse(request.get("cookie") ?? "")[cookieName] : body.refreshToken;
}

export function dropCookie({ request, response }: Exchange): void {
  response.clearCookie(cookieName, cookieOptions(request));
}
