import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { createUploadTask, FileSystemSessionType, FileSystemUploadType } from "expo-file-system/legacy";
import { Unreachable } from "@/lib/api/errors";
import type { RawAnswer } from "@/lib/api/transport";
import { keptFileUri } from "@/lib/device/files/file-store";
import type { Transfer } from "@/lib/device/files/picked-file";

/** The system's uploader takes one file, and a card has two sides. So the whole form is written as that one file. */
async function writeForm(form: File, boundary: string, { fields, fileField, files }: Transfer): Promise<void> {
  const append = (content: string | Uint8Array): void => form.write(content, { append: true });
  const opening = (name: string): string => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  for (const [name, value] of fields) append(`${opening(name)}\r\n\r\n${value}\r\n`);
  for (const { id, name } of files) {
    const quoted = name.replace(/["\\\r\n]/g, "_");
    append(`${opening(fileField)}; filename="${quoted}"\r\nContent-Type: application/octet-stream\r\n\r\n`);
    append(await new File((await keptFileUri(id)) ?? "").bytes());
    append("\r\n");
  }
  append(`--${boundary}--\r\n`);
}

export async function transfer(request: Transfer): Promise<RawAnswer> {
  const boundary = randomUUID();
  const form = new File(Paths.cache, boundary);
  form.create();
  try {
    await writeForm(form, boundary, request);
    const headers = { ...request.headers, "Content-Type": `multipart/form-data; boundary=${boundary}` };
    const task = createUploadTask(
      request.url,
      form.uri,
      // A background session on iOS waits for the network for ever, where the user should be offered a retry.
      { headers, uploadType: FileSystemUploadType.BINARY_CONTENT, sessionType: FileSystemSessionType.FOREGROUND },
      (progress) => request.onProgress(progress.totalBytesSent / progress.totalBytesExpectedToSend),
    );
    const answer = await task.uploadAsync().catch(() => undefined);
    if (!answer) throw new Unreachable();
    return answer;
  } finally {
    form.delete();
  }
}
