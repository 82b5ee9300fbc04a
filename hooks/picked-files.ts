import { useEffect, useRef, useState } from "react";
import { errorMessage } from "@/lib/api/errors";
import { forgetFile, keptFileUri } from "@/lib/device/files/file-store";
import { pickFiles, pickPhotos, recoverPhoto, takePhoto, type Picks } from "@/lib/device/files/pick";
import type { PickedFile } from "@/lib/device/files/picked-file";
import { refusalMessage } from "@/lib/i18n/language";

const sources = {
  camera: takePhoto,
  photos: pickPhotos,
  files: () => pickFiles({ types: ["application/pdf", "image/*"], multiple: true }),
};

interface DocumentPicker {
  pick: (source: "camera" | "photos" | "files") => void;
  remove: (file: PickedFile) => void;
  preparing: boolean;
  /** Why the last choice, or part of it, was not added. */
  problem?: string;
}

export function useDocumentPicker(
  files: PickedFile[],
  onChange: (files: PickedFile[]) => void,
  most: number,
): DocumentPicker {
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();

  function add(picks: Picks): void {
    if (picks.length === 0) return;
    const all = [...files, ...picks.flatMap(({ value }) => value ?? [])];
    for (const { id } of all.slice(most)) void forgetFile(id);
    const tooMany = all.length > most ? ({ code: "too_many", details: { maximum: most } } as const) : undefined;
    const refusal = picks.find((pick) => pick.refusal)?.refusal ?? tooMany;
    setProblem(refusal && refusalMessage(refusal));
    onChange(all.slice(0, most));
  }

  const fail = (error: unknown): void => setProblem(errorMessage(error));
  const recover = useRef(() => recoverPhoto().then(add, fail));
  useEffect(() => void recover.current(), []);

  return {
    preparing,
    problem,
    pick: (source) => {
      setPreparing(true);
      void sources[source]()
        .then(add, fail)
        .finally(() => setPreparing(false));
    },
    remove: ({ id }) => {
      setProblem(undefined);
      onChange(files.filter((file) => file.id !== id));
      void forgetFile(id);
    },
  };
}

export function usePreviewUri({ id, type }: PickedFile): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (type.startsWith("image/")) void keptFileUri(id).then(setUri);
  }, [id, type]);
  return uri;
}
