import { apiUrl } from "@/lib/api/address";
import type { Answer } from "@/lib/api/call";
import { Refused } from "@/lib/api/errors";
import { withIdempotencyKey } from "@/lib/api/idempotency";
import { authorised } from "@/lib/api/tokens";
import { readAnswer } from "@/lib/api/transport";
import { keptFileUri } from "@/lib/device/files/file-store";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { transfer } from "@/lib/device/files/transfer";
import { refusalMessage } from "@/lib/i18n/language";
import type { Contract, Params, Written } from "@/shared/contracts/route";

type UploadContract = Contract & { upload: object };

/** Sends picked files to an upload route, reporting progress from 0 to 1. It throws as `call` does. */
export async function upload<C extends UploadContract>(
  contract: C,
  { params, body }: { params?: Params<C>; body?: Written<C, "body"> },
  files: PickedFile[],
  onProgress: (sent: number) => void = () => undefined,
): Promise<Answer<C>> {
  const fileField = contract.upload.field;
  for (const { id, name } of files) {
    if (await keptFileUri(id)) continue;
    const message = refusalMessage({ code: "file_gone", details: { name } });
    throw new Refused(422, { code: "file_gone", message, fields: { [fileField]: message } });
  }
  const url = apiUrl(contract.path, params);
  const fields = Object.entries(body ?? {}).flatMap(([name, value]): [string, string][] =>
    value == null ? [] : [[name, String(value)]],
  );
  return withIdempotencyKey(`post ${url}`, JSON.stringify([fields, files]), (key) =>
    authorised(async (signed) => {
      const headers = { ...signed, "Idempotency-Key": key };
      return readAnswer(await transfer({ url, headers, fields, fileField, files, onProgress })) as Answer<C>;
    }),
  );
}
