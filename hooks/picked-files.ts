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

export interface DocumentPicker {
  pick: (source: keyof typeof sources) => void;
  remove: (file: PickedFile) => void;
  preparing: boolean;
  /** Waits for the files that are still being prepared, and says whether all of them were added. */
  settled: () => Promise<boolean>;
  /** Why the last choice, or part of it, was not added. */
  problem?: string;
}

/** `current` is asked each time, since the list can change while a photo is being prepared. */
export function useDocumentPicker(
  current: () => PickedFile[],
  onChange: (files: PickedFile[]) => void,
  most: number,
): DocumentPicker {
  const [underWay] = useState(() => new Set<Promise<boolean>>());
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState<string>();

  function add(picks: Picks): boolean {
    if (picks.length === 0) return true;
    const all = [...current(), ...picks.flatMap(({ value }) => value ?? [])];
    const surplus = all.splice(most);
    for (const { id } of surplus) void forgetFile(id);
    const refused: Picks = surplus.map(({ name }) => ({
      name,
      refusal: { code: "too_many", details: { maximum: most } },
    }));
    const problems = [...picks, ...refused].flatMap(({ name, refusal }) =>
      refusal ? `${name ? `${name}: ` : ""}${refusalMessage(refusal)}` : [],
    );
    setProblem(problems.join("\n") || undefined);
    onChange(all);
    return problems.length === 0;
  }

  function fail(error: unknown): boolean {
    setProblem(errorMessage(error));
    return false;
  }

  function follow(picking: Promise<Picks>): void {
    const added = picking.then(add, fail).finally(() => {
      underWay.delete(added);
      setPreparing(underWay.size > 0);
    });
    underWay.add(added);
  }

  const recover = useRef(() => follow(recoverPhoto()));
  useEffect(() => recover.current(), []);

  return {
    preparing,
    problem,
    settled: async () => (await Promise.all(underWay)).every(Boolean),
    pick: (source) => {
      setPreparing(true);
      follow(sources[source]());
    },
    remove: ({ id }) => {
      setProblem(undefined);
      onChange(current().filter((file) => file.id !== id));
      void forgetFile(id);
    },
  };
}

export function usePreviewUri({ id, type }: PickedFile): string | undefined {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (type.startsWith("image/") && type !== "image/tiff") void keptFileUri(id).then(setUri);
  }, [id, type]);
  return uri;
}
