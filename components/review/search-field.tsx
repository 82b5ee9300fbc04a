import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui/text-field";

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (typed: string) => void;
}

export function SearchField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t("review.search")}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={120}
    />
  );
}
