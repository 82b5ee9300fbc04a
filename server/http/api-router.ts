import { Router, type Request, type RequestHandler, type Response } from "express";
import { z } from "zod";
import { languageOf, refusalAnswer, type Answer } from "@/server/http/answer";
import { clientAddress } from "@/server/http/client-address";
import { sendDownload } from "@/server/http/download";
import { answerWrite } from "@/server/http/idempotency";
import { countRequest } from "@/server/http/limits";
import { jsonReader, validatedInput } from "@/server/http/read-input";
import type { Download, ServedRoute } from "@/server/http/serve";
import { withUpload, type Uploaded } from "@/server/http/upload";
import { authenticate, type Caller } from "@/server/services/accounts/tokens";
import type { Context } from "@/server/services/context";
import { forbidden, Refused } from "@/server/services/refused";
import { id } from "@/shared/contracts/fields";
import { health, type Mode } from "@/shared/contracts/service";

const noUpload: Uploaded = { files: [], fileNames: [], hashes: [] };

/** Binds a contract to its handler: role check, limits, validation, idempotency and the shape of the answer. */
function bind(ctx: Context, { contract, handle, endsSignIns }: ServedRoute, mode: Mode): RequestHandler {
  const { role, method, output, upload } = contract;
  const roles: string[] = [role].flat();
  // Every phone asks for health to learn whether it is online, and it costs less to answer than to count.
  const count = mode === "stand-in" || contract === health ? undefined : countRequest;
  const readJson = jsonReader(contract);
  let shape: z.ZodType | undefined;

  /** Counts the request whether or not it is let in, so that refusals cannot be had without limit. */
  async function admit(request: Request, response: Response, key?: string): Promise<Caller | undefined> {
    if (role === "anyone") return void (await count?.(request, response));
    const token = request.headers.authorization?.replace(/^Bearer +/i, "") ?? "";
    const caller = await authenticate(ctx, token, key).catch(async (error: unknown) => {
      if (error instanceof Refused) await count?.(request, response);
      throw error;
    });
    await count?.(request, response, caller);
    if (role !== "signed_in" && !roles.includes(caller.role)) throw forbidden();
    return caller;
  }

  return async (request, response, next) => {
    const { params } = request;
    // Lets `/shifts/:id` and a fixed path beside it be declared in any order.
    if (!Object.values(params).every((param) => id.safeParse(param).success)) return next();
    const receivedAt = ctx.clock.now();
    response.locals.route = contract.path;
    const key = method === "get" ? undefined : request.get("idempotency-key");
    const actor = await admit(request, response, key);
    const language = languageOf(request);

    const respond = async ({ files, fileNames, hashes }: Uploaded): Promise<void> => {
      const { query, body } = validatedInput(contract, request, files);
      const run = (within: Context): unknown =>
        handle({
          ctx: within,
          actor,
          params,
          query,
          body,
          files,
          fileNames,
          receivedAt,
          language,
          mode,
          request,
          response,
        });
      if (output === "file") return sendDownload(response, (await run(ctx)) as Download);

      const act = async (within: Context): Promise<Answer> => {
        try {
          const outcome = await run(within);
          return output ? { status: 200, body: (shape ??= z.compile(output)).parse(outcome) } : { status: 204 };
        } catch (error) {
          if (error instanceof Refused) return refusalAnswer(error, language);
          throw error;
        }
      };
      // A phone's retry restates when it was sent, and is still the same write.
      const describe = (): string =>
        JSON.stringify([method, request.path, { ...request.body, sentAt: undefined }, hashes]);
      const keyed = actor && key ? { key, request: describe(), answered: actor.answered } : undefined;
      const answer = await (actor && method !== "get"
        ? answerWrite(ctx, { actor, endsSignIns, keyed }, act)
        : act(ctx));
      response.status(answer.status).json(answer.body);
    };

    // The body is read after the role check, so that a stranger cannot make the server take an upload.
    if (upload)
      return withUpload(upload, { request, response, sender: actor?.userId ?? clientAddress(request) }, respond);
    if (contract.body) await readJson(request, response);
    return respond(noUpload);
  };
}

const subjectOf = (path: string): string | undefined => /^\/([^/?]*)/.exec(path)?.[1]?.toLowerCase();

/** Express tries a router's routes one by one, so there is a router for each first part of a path. */
export function apiRouter(ctx: Context, routes: ServedRoute[], mode: Mode): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  for (const route of routes) {
    const { method, path } = route.contract;
    const router = routers.get(subjectOf(path)) ?? Router();
    routers.set(subjectOf(path), router[method](path, bind(ctx, route, mode)));
  }
  return (request, response, next) => {
    const router = routers.get(subjectOf(request.url));
    if (router) router(request, response, next);
    else next();
  };
}
