import { Linking } from "react-native";
import { showToast } from "@/components/ui/toast";
import { translator } from "@/lib/i18n/language";

/** Opens an address in whichever app takes it. A tablet may have none for a call. */
export function handOff(url: string): void {
  Linking.openURL(url).catch(() => showToast(translator.t("cover.contact.noApp"), "error"));
}
