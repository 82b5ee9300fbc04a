import { apiUrl } from "@/lib/api/address";
import { withIdempotencyKey } from "@/lib/api/idempotency";
import { authorised } from "@/lib/api/tokens";
import { headerOf, readAnswer, send, type Request } from "@/lib/api/transport";
import type { Contract, Params, Read, Written } from "@/shared/contracts/route";

/** A file to upload: a browser's `File`, or a phone's file by its address. */
export type Upload = File | { uri: string; name: string; type: string };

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
  Part<"body", Written<C, "body">> &
  Part<"files", C["upload"] extends object ? Upload[] : undefined>;

export type Answer<C extends Contract> = C["output"] extends "file" ? Download : Read<C, "output">;

interface AnyInput {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  files?: Upload[];
}

const uploadTimeoutMs = 300_000;

function multipart(field: string, { body = {}, files = [] }: AnyInput): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) if (value != null) form.append(name, String(value));
  // React Native's FormData reads a file from its `uri`; the DOM's types do not know that.
  for (const file of files) form.append(field, file as File);
  return form;
}

function contentOf({ body, files }: AnyInput): string {
  if (!body && !files) return "";
  return JSON.stringify([body, files?.map((file) => ("uri" in file ? file.uri : [file.name, file.size]))]);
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
    ...(contract.upload
      ? { data: multipart(contract.upload.field, given), timeout: uploadTimeoutMs, background: true }
      : { data: given.body ?? (contract.body ? {} : undefined) }),
    ...options,
  };
  const withHeaders = (headers: Record<string, string>): Promise<Answer<C>> =>
    exchange(contract, {
      ...request,
      // Left to itself, axios labels a phone's form as URL-encoded.
      headers: contract.upload ? { ...headers, "Content-Type": "multipart/form-data" } : headers,
    }) as Promise<Answer<C>>;

  if (contract.role === "anyone") return withHeaders({});
  if (contract.method === "get") return authorised(withHeaders);
  return withIdempotencyKey(`${contract.method} ${request.url}`, contentOf(given), (key) =>
    authorised((headers) => withHeaders({ ...headers, "Idempotency-Key": key })),
  );
}
