import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCodeWords } from "@/components/bank-files/bank-codes";
import { Note } from "@/components/ui/note";
import { Tiles } from "@/components/ui/tiles";
import type { ReturnLine, ReturnReport } from "@/shared/contracts/bank-files";

const tiles = ["paid", "refused", "cases", "waiting"] as const;

/** Each line counts once at most. */
function tileOf({ result, forReviewer }: ReturnLine): (typeof tiles)[number] | undefined {
  if (forReviewer) return "cases";
  if (result === "settles") return "paid";
  if (result === "rejects") return "refused";
  return result === "waits" ? "waiting" : undefined;
}

export function BatchNotes({ batches }: Pick<ReturnReport, "batches">): ReactElement {
  const { t } = useTranslation();
  const words = useCodeWords();
  return (
    <>
      {batches.map(({ line, meanings, fileNumber: number }) => (
        <Note
          key={line}
          tone="error"
          title={number ? t("bank.return.wholeFile", { number }) : t("bank.return.wholeBatch")}
          text={number ? words(meanings) : `${words(meanings)}\n${t("bank.return.whichFile")}`}
        />
      ))}
    </>
  );
}

export function ReturnSummary({ report, applied }: { report: ReturnReport; applied: boolean }): ReactElement {
  const { t } = useTranslation();
  const { lines, batches } = report;
  return (
    <>
      {applied ? (
        <Note tone="good" title={t("bank.return.applied")} text={t("bank.return.appliedText")} />
      ) : (
        <Note text={t(hasNews(lines) ? "bank.return.preview" : "bank.return.nothingNew")} />
      )}
      <BatchNotes batches={batches} />
      <Tiles
        tiles={tiles.map((tile) => ({
          label: t(`bank.return.tiles.${tile}`),
          value: lines.filter((line) => tileOf(line) === tile).length,
        }))}
      />
    </>
  );
}

/** A line that only waits counts too: applying it records that the bank has the file. */
export function hasNews(lines: ReturnLine[]): boolean {
  return lines.some(({ result }) => result !== "known" && result !== "not_ours");
}
