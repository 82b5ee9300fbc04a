import type { z } from "zod";
import type { Role } from "@/shared/rules/vocabulary";

export const apiBasePath = "/api/v1";

/** One route, declared once: the server's checks, the OpenAPI document and the app's typed call come from it. */
export interface Contract {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Below the base path. Every `:param` is a UUID. */
  path: string;
  summary: string;
  role: Role | readonly Role[] | "signed_in" | "anyone";
  query?: z.ZodType;
  body?: z.ZodType;
  /** The most JSON that it takes, where 100 kB is too little. */
  maxBodyBytes?: number;
  /** Makes the body multipart, with files in this field. */
  upload?: { field: string; maxFiles: number; maxBytes: number };
  /** A schema for JSON, `"file"` for a download, or nothing for 204. Fields that it does not name are never sent. */
  output?: z.ZodType | "file";
}

export function route<const Declared extends Contract>(contract: Declared): Declared {
  return contract;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<C extends Contract> = Record<ParamNames<C["path"]>, string>;

/** A route's query, body or output before its schema has read it. */
export type Written<C extends Contract, Part extends "query" | "body" | "output"> = C[Part] extends z.ZodType
  ? z.input<C[Part]>
  : undefined;

/** The same part after its schema has read it: what a service gets of a request, and the app of an answer. */
export type Read<C extends Contract, Part extends "query" | "body" | "output"> = C[Part] extends z.ZodType
  ? z.output<C[Part]>
  : undefined;
