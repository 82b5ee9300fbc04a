import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useDraft } from "@/hooks/draft";
import { refreshTopics } from "@/hooks/requests";
import { useAfterTypingPause } from "@/hooks/typing-pause";
import type { Answer } from "@/lib/api/call";
import { errorMessage } from "@/lib/api/errors";
import { upload } from "@/lib/api/upload";
import { forgetFile, keepText } from "@/lib/device/files/file-store";
import { pickFiles } from "@/lib/device/files/pick";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { refusalMessage } from "@/lib/i18n/language";
import * as contracts from "@/shared/contracts/rota-imports";
import type { Written } from "@/shared/contracts/route";
import { maxRotaFileBytes } from "@/shared/rules/rota";

export type SentAnswers = Written<typeof contracts.importRota, "body">;

export interface RotaSource {
  file: PickedFile | null;
  pick: () => void;
  paste: (name: string, text: string) => void;
  clear: () => void;
  /** Why the last choice was not taken. */
  problem?: string;
}

/** The file that is being imported. It is kept while the manager leaves the app to correct her spreadsheet. */
export function useRotaSource(): RotaSource {
  const [file, setFile] = useDraft<PickedFile | null>("rota-file", null);
  const [problem, setProblem] = useState<string>();
  const fail = (error: unknown): void => setProblem(errorMessage(error));

  function take(next: PickedFile | null): void {
    if (file) void forgetFile(file.id);
    setProblem(undefined);
    setFile(next);
  }

  async function pick(): Promise<void> {
    const [picked] = await pickFiles();
    // The picker knows only the larger limit of documents.
    const details = { ...picked?.refusal?.details, limitMb: maxRotaFileBytes / 2 ** 20 };
    if (picked?.refusal) setProblem(refusalMessage({ ...picked.refusal, details }));
    else if (picked) take(picked.value);
  }

  async function paste(name: string, text: string): Promise<void> {
    const id = randomUUID();
    take({ id, name, type: "text/plain", bytes: await keepText(id, text) });
  }

  return {
    file,
    problem,
    pick: () => void pick().catch(fail),
    paste: (name, text) => void paste(name, text).catch(fail),
    clear: () => take(null),
  };
}

/** `isCurrent` is false while the preview on screen is that of earlier answers. */
export function useImportPreview(
  file: PickedFile,
  answers: SentAnswers,
): { query: UseQueryResult<contracts.ImportPreview>; isCurrent: boolean } {
  const wanted = JSON.stringify(answers);
  const settled = useAfterTypingPause(wanted);
  const query = useQuery({
    queryKey: [contracts.previewImport.path, file.id, settled],
    queryFn: () => upload(contracts.previewImport, { body: JSON.parse(settled) as SentAnswers }, [file]),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, isCurrent: settled === wanted && query.isSuccess && !query.isPlaceholderData };
}

export function useImportRota(
  file: PickedFile,
): UseMutationResult<Answer<typeof contracts.importRota>, Error, SentAnswers> {
  return useMutation({
    mutationFn: (body) => upload(contracts.importRota, { body }, [file]),
    onSuccess: () => refreshTopics(["shifts"]),
    gcTime: 0,
  });
}
