import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Printer from "lucide-react-native/icons/printer";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { usePeriodName, useRotaView } from "@/components/rota/use-rota-view";
import { LinkRow, LinkRows } from "@/components/ui/link-row";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import { Spinner } from "@/components/ui/spinner";
import { useExportRota } from "@/hooks/rota";

const formats = [
  ["xlsx", FileSpreadsheet],
  ["pdf", Printer],
] as const;

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [view] = useRotaView();
  const { download, isPending, error } = useExportRota();
  return (
    <Sheet visible title={`${t("rota.export.open")} ${usePeriodName(view.span, view.date)}`} onClose={onClose}>
      <LinkRows>
        {formats.map(([format, icon]) => (
          <LinkRow
            key={format}
            icon={icon}
            label={t(`rota.export.${format}`)}
            description={t(`rota.export.${format}Hint`)}
            onPress={() => isPending || download({ query: { ...view, format } }, { onSuccess: onClose })}
          />
        ))}
      </LinkRows>
      {isPending && <Spinner />}
      {error ? <Note tone="error" text={error} /> : null}
    </Sheet>
  );
}
