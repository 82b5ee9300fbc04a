import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isOutage } from "@/server/db/failures";
import { languageOf, refusalAnswer } from "@/server/http/answer";
import { describeError } from "@/server/log";
import { Refused } from "@/server/services/refused";

/** Express's own middleware marks what it could not read with a 4xx status. */
function asRefused(error: unknown): Refused | undefined {
  if (error instanceof Refused) return error;
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) return new Refused(413, { code: "body_too_large" });
  return status >= 400 && status < 500 ? new Refused(422, { code: "bad_request" }) : undefined;
}

export function errorStep(log: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express knows an error step by its four parameters.
  return (error, request, response, _next) => {
    const refused = asRefused(error);
    if (!refused) log.error({ requestId: response.get("x-request-id"), error: describeError(error) }, "request failed");
    if (response.headersSent) return void response.destroy();
    const reason = refused ?? new Refused(isOutage(error) ? 503 : 500, { code: "server_error" });
    const answer = refusalAnswer(reason, languageOf(request));
    response.status(answer.status).json(answer.body);
  };
}
