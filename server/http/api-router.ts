import { createHash } from "node:crypto";
import { Router, type Request, type Response } from "express";
import { z } from "zod";
import { languageOf, refusalAnswer, type Answer } from "@/server/http/answer";
import { sendDownload } from "@/server/http/download";
import { answerOnce } from "@/server/http/idempotency";
import { rateLimiter } from "@/server/http/limits";
import { readInput } from "@/server/http/read-input";
import type { Download, ServedRoute } from "@/server/http/serve";
import { authenticate } from "@/server/services/accounts/tokens";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { forbidden, Refused } from "@/server/services/refused";
import { id } from "@/shared/contracts/fields";
import type { Contract } from "@/shared/contracts/route";
import { health, type Mode } from "@/shared/contracts/service";

/** Counts the request whether or not it is let in, so that refusals cannot be had without limit. */
async function admit(
  ctx: Context,
  { role }: Contract,
  request: Request,
  count: (actor?: Actor) => Promise<void> | undefined,
): Promise<Actor | undefined> {
  if (role === "anyone") return void (await count());
  const token = request.get("authorization")?.replace(/^Bearer +/i, "") ?? "";
  const actor = await authenticate(ctx, token).catch(async (error: unknown) => {
    await count();
    throw error;
  });
  await count(actor);
  if (role !== "signed_in" && ![role].flat().includes(actor.role)) throw forbidden();
  return actor;
}

/** Binds each contract to its handler: role check, limits, validation, idempotency and the shape of the answer. */
export function apiRouter(ctx: Context, routes: ServedRoute[], mode: Mode): Router {
  const router = Router();
  const limiter = mode === "stand-in" ? undefined : rateLimiter();

  for (const { contract, handle } of routes) {
    // Every phone asks for health to learn whether it is online, and it costs less to answer than to count.
    const limit = contract === health ? undefined : limiter;
    let shape: z.ZodType | undefined;
    router[contract.method](contract.path, async (request, response, next) => {
      // Lets `/shifts/:id` and a fixed path beside it be declared in any order.
      if (!Object.values(request.params).every((param) => id.safeParse(param).success)) return next();
      const receivedAt = ctx.clock.now();
      response.locals.route = contract.path;
      const actor = await admit(ctx, contract, request, (caller) => limit?.(request, response, caller));
      const input = await readInput(contract, request, response);
      const language = languageOf(request);
      const call = { ...input, actor, params: request.params, receivedAt, language, mode, request, response };
      const { output } = contract;
      if (output === "file") return sendDownload(response, (await handle({ ...call, ctx })) as Download);

      const act = async (actCtx: Context): Promise<Answer> => {
        try {
          const outcome = await handle({ ...call, ctx: actCtx });
          if (!output) return { status: 204 };
          shape ??= z.compile(output);
          return { status: 200, body: shape.parse(outcome) };
        } catch (error) {
          if (error instanceof Refused) return refusalAnswer(error, language);
          throw error;
        }
      };
      const key = contract.method === "get" ? undefined : request.get("idempotency-key");
      const describeRequest = (): string => {
        const files = input.files.map((file) => createHash("sha256").update(file).digest("hex"));
        // A phone's retry restates when it was sent, and is still the same write.
        return JSON.stringify([contract.method, request.path, { ...request.body, sentAt: undefined }, files]);
      };
      const answer = await (actor && key
        ? answerOnce(ctx, { userId: actor.userId, key, request: describeRequest() }, act)
        : act(ctx));
      response.status(answer.status).json(answer.body);
    });
  }
  return router;
}
