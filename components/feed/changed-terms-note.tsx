import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/note";
import { useFormat } from "@/hooks/format";
import type { ShiftSummary } from "@/shared/contracts/shift-summary";
import { formatMoney } from "@/shared/locales/format";
import type { ChangedTerm } from "@/shared/rules/changed-terms";

interface Props {
  changed: ChangedTerm[];
  seen: ShiftSummary;
  shift: ShiftSummary;
  /** Whether she had already tapped Apply. */
  refused: boolean;
}

export function ChangedTermsNote({ changed, seen, shift, refused }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const inWords = (terms: ShiftSummary): Record<ChangedTerm, string> => ({
    pay: formatMoney(terms.payCents),
    hours: format.schedule(terms, terms.site.timeZone),
    site: terms.site.name,
    specialty: t(`common.specialty.${terms.specialty}`),
  });
  const [before, after] = [inWords(seen), inWords(shift)];
  const lines: string[] = changed.map((term) =>
    t(`feed.changed.${term}`, { before: before[term], after: after[term] }),
  );
  if (refused) lines.push(t("feed.changed.notSent"));
  return <Note tone="error" title={t("feed.changed.title")} text={lines.join("\n")} />;
}
