import { useMutation } from "@tanstack/react-query";
import { call, type CallInput, type Download } from "@/lib/api/call";
import { errorMessage } from "@/lib/api/errors";
import { saveFile } from "@/lib/device/files/save";
import type { Contract } from "@/shared/contracts/route";

export type FileContract = Contract & { output: "file" };

export interface Downloader<C extends FileContract> {
  download: (input: CallInput<C>, callbacks?: { onSuccess?: () => void; onError?: (message: string) => void }) => void;
  isPending: boolean;
  /** Why the last try failed, fit to show. */
  error: string | undefined;
}

/** Fetches a route's file and hands it over: the share sheet on a phone, a download on the web. */
export function useDownload<C extends FileContract>(contract: C): Downloader<C> {
  const mutation = useMutation<void, Error, CallInput<C>>({
    mutationFn: async (input) => {
      const { fileName = "plantonista", contentType, bytes } = (await call(contract, input)) as Download;
      await saveFile(fileName, contentType, bytes);
    },
    gcTime: 0,
  });
  return {
    download: (input, callbacks) => {
      mutation.mutateAsync(input).then(callbacks?.onSuccess, (error) => callbacks?.onError?.(errorMessage(error)));
    },
    isPending: mutation.isPending,
    error: mutation.error ? errorMessage(mutation.error) : undefined,
  };
}
