import Languages from "lucide-react-native/icons/languages";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { View } from "@/components/ui/view";
import { setPreferences } from "@/lib/preferences";

/** Offers the other language by its own name, which is what someone who cannot read this one looks for. */
export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  const language = i18n.language === "en" ? "pt-BR" : "en";
  return (
    <View className="-mb-4 self-end">
      <Button
        variant="link"
        small
        icon={Languages}
        label={t("welcome.otherLanguage")}
        onPress={() => setPreferences({ language })}
      />
    </View>
  );
}
