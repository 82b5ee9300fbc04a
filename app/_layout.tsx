import "@/global.css";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { AppFrame } from "@/components/shell/app-frame";
import { ThemeProvider } from "@/components/ui/theme";
import { useStart } from "@/hooks/start";
import { queryClient } from "@/lib/offline/query-cache";
import { usePreferences } from "@/lib/preferences";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

export default function RootLayout(): ReactElement | null {
  const started = useStart();
  const theme = usePreferences((preferences) => preferences.theme);
  if (!started) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider preference={theme}>
        <AppFrame />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
