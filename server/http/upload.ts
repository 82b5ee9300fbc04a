// An upload waits on disk, and is in memory only during its turn. So memory does not grow with how many are sent at
// once, nor with how slowly they come.
import { createHash, randomUUID } from "node:crypto";
import { open, unlink, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer, { MulterError, type StorageEngine } from "multer";
import { inTurn } from "@/server/cluster/shared-limits";
import { droppedChunk, droppedFiles } from "@/server/http/garbage";
import { badValue, Refused } from "@/server/services/refused";
import type { Contract } from "@/shared/contracts/route";

type Limits = NonNullable<Contract["upload"]>;

const fromOneUser = { atOnce: 4, mostWaiting: 12 };
const onDisk = { name: "uploads on disk", atOnce: 64, mostWaiting: 128 };
const inMemory = { name: "uploads in memory", atOnce: 2 };
/** Storing a file copies it a few times, so two of the largest uploads would not fit together. */
const large = { name: "large uploads", atOnce: 1, fromBytes: 12 * 2 ** 20 };
const stalledAfterMs = 20_000;

const readable = (fileName = ""): string => [...fileName.replace(/\p{C}/gu, "")].slice(0, 120).join("");

/** A temporary file that loses its name at once, so that no document is left on disk even by a crash. */
class Spool {
  readonly hash = createHash("sha256");
  size = 0;
  private readonly file = Spool.openNameless();

  constructor(readonly name: string) {}

  private static async openNameless(): Promise<FileHandle> {
    const path = join(tmpdir(), `plantonista-${randomUUID()}`);
    const file = await open(path, "wx+", 0o600);
    await unlink(path);
    return file;
  }

  async fill(source: Readable): Promise<void> {
    const file = await this.file;
    for await (const chunk of source as AsyncIterable<Buffer>) {
      this.hash.update(chunk);
      this.size += chunk.length;
      await file.appendFile(chunk);
      droppedChunk(chunk.length);
    }
  }

  async read(): Promise<Buffer> {
    return (await (await this.file).read(Buffer.alloc(this.size), 0, this.size, 0)).buffer;
  }

  async close(): Promise<void> {
    await (await this.file).close();
  }
}

function refusalOf(error: unknown, { field, maxBytes, maxFiles }: Limits): unknown {
  const ourDiskFailed = error instanceof Error && "syscall" in error && error.syscall !== "read";
  if (error instanceof Refused || ourDiskFailed) return error;
  const code = error instanceof MulterError ? error.code : undefined;
  if (code === "LIMIT_FILE_SIZE") {
    const file = readable((error as { filename?: string }).filename);
    return badValue({ code: "file_too_large", details: { limitMb: maxBytes / 2 ** 20, file } }, field, 413);
  }
  if (code === "LIMIT_UNEXPECTED_FILE") {
    return badValue({ code: "too_many_files", details: { maximum: maxFiles, field } }, field);
  }
  return badValue({ code: "bad_request" });
}

async function receive(upload: Limits, request: Request, response: Response, spools: Spool[]): Promise<void> {
  // The sender left while waiting, so no event will come.
  if (request.destroyed) throw badValue({ code: "bad_request" });
  const storage: StorageEngine = {
    _handleFile(_request, { stream, originalname }, done) {
      const spool = new Spool(readable(originalname));
      spools.push(spool);
      spool.fill(stream).then(() => done(), done);
    },
    _removeFile: (_request, _file, done) => done(null),
  };
  const limits = { fileSize: upload.maxBytes, fields: 30, fieldSize: 20_000, fieldArrayIndexLimit: 100 };
  const stalled = new Promise<never>((_resolve, reject) =>
    request.setTimeout(stalledAfterMs, () => {
      response.setHeader("Connection", "close");
      reject(new Refused(408, { code: "upload_stalled" }));
    }),
  );
  try {
    const read = promisify(multer({ limits, storage, defParamCharset: "utf8" }).array(upload.field, upload.maxFiles));
    await Promise.race([read(request, response), stalled]);
  } catch (error) {
    throw refusalOf(error, upload);
  } finally {
    request.setTimeout(0);
  }
}

export interface Uploaded {
  files: Buffer[];
  fileNames: string[];
  hashes: string[];
}

/** Receives a multipart body, puts its fields in `request.body`, and runs `handle` with its files when their turn comes. */
export function withUpload<Result>(
  upload: Limits,
  { request, response, sender }: { request: Request; response: Response; sender: string },
  handle: (uploaded: Uploaded) => Promise<Result>,
): Promise<Result> {
  const spools: Spool[] = [];
  const handleInMemory = async (): Promise<Result> => {
    const files = await Promise.all(spools.map((spool) => spool.read()));
    return handle({
      files,
      fileNames: spools.map(({ name }) => name),
      hashes: spools.map(({ hash }) => hash.digest("hex")),
    });
  };
  return inTurn({ name: `uploads of ${sender}`, ...fromOneUser }, () =>
    inTurn(onDisk, async () => {
      try {
        await receive(upload, request, response, spools);
        const bytes = spools.reduce((sum, { size }) => sum + size, 0);
        const inItsTurn = (): Promise<Result> => inTurn(inMemory, handleInMemory).finally(() => droppedFiles(bytes));
        return await (bytes < large.fromBytes ? inItsTurn() : inTurn(large, inItsTurn));
      } finally {
        await Promise.allSettled(spools.map((spool) => spool.close()));
      }
    }),
  );
}
