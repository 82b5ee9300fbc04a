import { promisify } from "node:util";
import type { Request, Response } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import type { Actor } from "@/server/services/actor";
import { Refused } from "@/server/services/refused";

export type RateLimiter = (request: Request, response: Response, actor?: Actor) => Promise<void>;

const userRequestsAMinute = 600;
/** Generous, because a whole hospital signs in and refreshes from one address. */
const addressRequestsAMinute = 1200;

/** Signed-in requests count against their user, and only the rest against their address. */
export function rateLimiter(): RateLimiter {
  const count = promisify(
    rateLimit({
      windowMs: 60_000,
      limit: (_request, response) => (response.locals.userId ? userRequestsAMinute : addressRequestsAMinute),
      keyGenerator: (request, response) => response.locals.userId ?? ipKeyGenerator(request.ip ?? ""),
      handler: (_request, _response, next) => next(new Refused(429, { code: "too_fast" })),
      standardHeaders: true,
      legacyHeaders: false,
      validate: false,
    }),
  );
  return async (request, response, actor) => {
    response.locals.userId = actor?.userId;
    await count(request, response);
  };
}
