import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import type { z } from "zod";
import { badValue, Refused } from "@/server/services/refused";
import { issueRefusal } from "@/shared/contracts/issues";
import type { Contract } from "@/shared/contracts/route";

export function jsonReader({ maxBodyBytes }: Contract): (request: Request, response: Response) => Promise<void> {
  return promisify(express.json({ limit: maxBodyBytes ?? "100kb" }));
}

/** Reads a value by its schema, or refuses it with a reason for each bad field. */
export function validated<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input, { reportInput: true });
  if (parsed.success) return parsed.data;
  // Reversed, so that each field keeps its first complaint.
  const issues = parsed.error.issues.toReversed();
  const fields = Object.fromEntries(issues.map((issue) => [String(issue.path[0] ?? "body"), issueRefusal(issue)]));
  throw new Refused(422, { code: "invalid" }, fields);
}

export function validatedInput(
  contract: Contract,
  request: Request,
  files: Buffer[],
): Record<"query" | "body", unknown> {
  const query = contract.query && validated(contract.query, request.query);
  const body = contract.body && validated(contract.body, request.body ?? {});
  if (contract.upload && files.length === 0) throw badValue({ code: "required" }, contract.upload.field);
  return { query, body };
}
