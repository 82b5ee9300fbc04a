import { apiUrl } from "@/lib/api/address";
import { withIdempotencyKey } from "@/lib/api/idempotency";
import { authorised } from "@/lib/api/tokens";
import { headerOf, readAnswer, send, type Request } from "@/lib/api/transport";
import type { Contract, Params, Read, Written } from "@/shared/contracts/route";

export interface Download {
  bytes: ArrayBuffer;
  contentType: string;
  fileName?: string;
}

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

/** What a contract's caller supplies. A part may be left out when nothing in it is required. */
export type CallInput<C extends Contract> = Part<"params", Params<C>> &
  Part<"query", Written<C, "query">> &
  Part<"body", Written<C, "body">>;

export type Answer<C extends Contract> = C["output"] extends "file" ? Download : Read<C, "output">;

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

async function exchange(contract: Contract, request: Request): Promise<unknown> {
  if (contract.output !== "file") return readAnswer(await send(request));
  const answer = await send({ ...request, responseType: "arraybuffer" });
  readAnswer(answer, "file");
  return {
    bytes: answer.body,
    contentType: headerOf(answer, "content-type"),
    fileName: /filename="?([^";]+)/.exec(headerOf(answer, "content-disposition"))?.[1],
  };
}

/**
 * Calls a route, and throws `Refused` or `Unreachable`. The answer is not checked against the contract's schema,
 * so that an old app survives a new field or status.
 */
export function call<C extends Contract>(
  contract: C,
  input: CallInput<C>,
  options: Pick<Request, "signal" | "background" | "timeout"> = {},
): Promise<Answer<C>> {
  const given = input as AnyInput;
  const request: Request = {
    method: contract.method,
    url: apiUrl(contract.path, given.params),
    params: given.query,
    data: given.body ?? (contract.body ? {} : undefined),
    ...options,
  };
  const withHeaders = (headers: Record<string, string>): Promise<Answer<C>> =>
    exchange(contract, { ...request, headers }) as Promise<Answer<C>>;

  if (contract.role === "anyone") return withHeaders({});
  if (contract.method === "get") return authorised(withHeaders);
  const content = given.body ? JSON.stringify(given.body) : "";
  return withIdempotencyKey(`${contract.method} ${request.url}`, content, (key) =>
    authorised((headers) => withHeaders({ ...headers, "Idempotency-Key": key })),
  );
}
