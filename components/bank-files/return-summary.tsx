import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { Tiles } from "@/components/ui/tiles";
import type { ReturnLine } from "@/shared/contracts/bank-files";

export function ReturnSummary({ lines, applied }: { lines: ReturnLine[]; applied: boolean }): ReactElement {
  const { t } = useTranslation();
  const count = (...results: ReturnLine["result"][]): number =>
    lines.filter(({ result }) => results.includes(result)).length;
  const unchanged = count("waits", "known", "not_ours");
  return (
    <>
      {applied ? (
        <Note tone="good" title={t("bank.return.applied")} text={t("bank.return.appliedText")} />
      ) : (
        <Note text={t(hasNews(lines) ? "bank.return.preview" : "bank.return.nothingNew")} />
      )}
      <Tiles
        tiles={[
          { label: t("bank.return.tiles.paid"), value: count("settles") },
          { label: t("bank.return.tiles.refused"), value: count("rejects") },
          { label: t("bank.return.tiles.cases"), value: count("paid_twice", "amount_differs") },
          { label: t("bank.return.tiles.unchanged"), value: unchanged },
        ]}
      />
    </>
  );
}

/** A line that only waits counts too: applying it records that the bank has the file. */
export function hasNews(lines: ReturnLine[]): boolean {
  return lines.some(({ result }) => result !== "known" && result !== "not_ours");
}
