import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import multer, { MulterError } from "multer";
import type { z } from "zod";
import { badValue, Refused } from "@/server/services/refused";
import { issueRefusal } from "@/shared/contracts/issues";
import type { Contract } from "@/shared/contracts/route";

const readJson = promisify(express.json({ limit: "100kb" }));

async function readUpload(
  upload: NonNullable<Contract["upload"]>,
  request: Request,
  response: Response,
): Promise<void> {
  const { field, maxBytes, maxFiles } = upload;
  const limits = { fileSize: maxBytes, fields: 30, fieldSize: 20_000 };
  try {
    await promisify(multer({ limits }).array(field, maxFiles))(request, response);
  } catch (error) {
    const code = error instanceof MulterError ? error.code : undefined;
    if (code === "LIMIT_FILE_SIZE") {
      throw badValue({ code: "file_too_large", details: { limitMb: maxBytes / 2 ** 20 } }, field, 413);
    }
    if (code === "LIMIT_UNEXPECTED_FILE") {
      throw badValue({ code: "too_many_files", details: { maximum: maxFiles, field } }, field);
    }
    throw badValue({ code: "bad_request" });
  }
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

export interface Input {
  query: unknown;
  body: unknown;
  files: Buffer[];
}

/** Called after the role check, so that a stranger cannot make the server read an upload. */
export async function readInput(contract: Contract, request: Request, response: Response): Promise<Input> {
  if (contract.upload) await readUpload(contract.upload, request, response);
  else if (contract.body) await readJson(request, response);

  const files = Array.isArray(request.files) ? request.files.map((file) => file.buffer) : [];
  const input = {
    query: contract.query && validated(contract.query, request.query),
    body: contract.body && validated(contract.body, request.body ?? {}),
    files,
  };
  if (contract.upload && files.length === 0) throw badValue({ code: "required" }, contract.upload.field);
  return input;
}
