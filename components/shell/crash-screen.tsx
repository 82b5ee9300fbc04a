import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/empty-state";
import { ThemeProvider } from "@/components/ui/theme";
import { View } from "@/components/ui/view";
import { restartAtHome } from "@/hooks/start";
import { reportCrash } from "@/lib/device/crash-reports";
import { usePreferences } from "@/lib/preferences";

/** Stands in for the whole app, so it brings its own theme. The defaults serve when the texts themselves failed to load. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  useEffect(() => void reportCrash(error), [error]);
  return (
    <ThemeProvider preference={theme}>
      <View className="flex-1 items-center justify-center bg-page p-4">
        <View className="w-full max-w-sheet">
          <EmptyState
            icon={TriangleAlert}
            title={t("welcome.crash.title", "Algo deu errado")}
            text={t("welcome.crash.text", "Verifique sua conexão e tente de novo.")}
            action={{ label: t("welcome.backHome", "Voltar ao início"), onPress: () => void restartAtHome(retry) }}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}
