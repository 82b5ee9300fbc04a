import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioRows } from "@/components/ui/choice-rows";
import { Screen } from "@/components/ui/screen";
import { setPreferences, themes, usePreferences } from "@/lib/preferences";

const languageChoices = ["system", "pt-BR", "en"] as const;

export default function Appearance(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Screen back title={t("settings.appearance.title")} subtitle={t("settings.appearance.subtitle")}>
      <RadioRows
        label={t("settings.appearance.language")}
        options={languageChoices.map((value) => ({ value, label: t(`settings.appearance.choices.${value}`) }))}
        value={preferences.language}
        onChange={(language) => setPreferences({ language })}
      />
      <RadioRows
        label={t("settings.appearance.theme")}
        options={themes.map((value) => ({ value, label: t(`settings.appearance.choices.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => setPreferences({ theme })}
      />
    </Screen>
  );
}
