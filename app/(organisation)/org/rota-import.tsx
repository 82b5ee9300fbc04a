import type { ReactElement } from "react";
import { ImportPreviewScreen } from "@/components/rota/import-preview";
import { ImportSourceScreen } from "@/components/rota/import-source";
import { useRotaSource } from "@/hooks/rota-import";

export default function RotaImportScreen(): ReactElement {
  const source = useRotaSource();
  const { file } = source;
  return file ? (
    <ImportPreviewScreen key={file.id} file={file} source={source} />
  ) : (
    <ImportSourceScreen source={source} />
  );
}
