import Hourglass from "lucide-react-native/icons/hourglass";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Note } from "@/components/ui/note";
import { View } from "@/components/ui/view";
import { useOnline, useSlowRetry } from "@/hooks/connection";
import { useSession } from "@/lib/session";

/** The retry and offline banners, above whatever screen is open. */
export function ConnectionBanner({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const retry = useSlowRetry();
  const signedIn = useSession((session) => session.account !== undefined);
  const shown = !online || retry !== undefined;
  return (
    <>
      {shown && (
        <View className="w-full max-w-readable self-center px-4 pb-1" style={{ paddingTop: insets.top + 8 }}>
          {online && retry ? (
            <Note
              tone="waiting"
              icon={Hourglass}
              text={t("welcome.connection.slow")}
              action={{ label: t("welcome.connection.retry"), onPress: retry }}
            />
          ) : (
            <Note
              tone="waiting"
              icon={WifiOff}
              text={t(signedIn ? "welcome.connection.offline" : "welcome.connection.offlineSignedOut")}
            />
          )}
        </View>
      )}
      {/* The banner has already cleared the status bar. */}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
