import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import type { FileLine } from "@/shared/contracts/bank-files";

type Meanings = FileLine["meanings"];

/** A line for each of a bank's codes: the code as it came, and what it means there. */
export function useCodeWords(): (meanings: Meanings) => string {
  const { t } = useTranslation();
  return (meanings) =>
    meanings.map(({ code, meaning }) => `${code}: ${t(`bank.code.${meaning ?? "unknown"}`)}`).join("\n");
}

export function BankCodes({ meanings }: { meanings: Meanings }): ReactElement | null {
  const words = useCodeWords();
  return meanings.length > 0 ? <Text variant="label">{words(meanings)}</Text> : null;
}
