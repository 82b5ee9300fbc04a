import type { Request, Response } from "express";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import type { Contract, Params, Read, Written } from "@/shared/contracts/route";
import type { Mode } from "@/shared/contracts/service";
import type { Language } from "@/shared/locales/translator";

export interface Download {
  /** A stream or async generator is sent as it is made, at the reader's pace. It can refuse until its first chunk. */
  content: Buffer | string | AsyncIterable<Buffer | string>;
  contentType: string;
  fileName: string;
}

/** A request that has passed its contract's role check and schemas. */
export interface Call<C extends Contract = Contract> {
  ctx: Context;
  actor: C["role"] extends "anyone" ? undefined : Actor;
  params: Params<C>;
  query: Read<C, "query">;
  body: Read<C, "body">;
  files: Buffer[];
  /** As the sender named them. A refusal with one in `details.file` begins with it. */
  fileNames: string[];
  /** When the request reached the server, before any wait for the database. */
  receivedAt: Date;
  language: Language;
  mode: Mode;
  request: Request;
  response: Response;
}

type Outcome<C extends Contract> = C["output"] extends "file"
  ? Download
  : C["output"] extends object
    ? Written<C, "output">
    : void;

export interface ServedRoute {
  contract: Contract;
  handle: (call: Record<keyof Call, unknown>) => unknown;
  /** Set on a write that ends sign-ins, so that it first waits for its user's other writes. */
  endsSignIns: boolean;
}

export function serve<C extends Contract>(
  contract: C,
  handle: (call: Call<C>) => NoInfer<Outcome<C> | Promise<Outcome<C>>>,
  { endsSignIns = false } = {},
): ServedRoute {
  return { contract, handle: handle as ServedRoute["handle"], endsSignIns };
}
