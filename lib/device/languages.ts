import { getLocales } from "expo-localization";

/** The codes of the device's languages, such as `pt`, most wanted first. */
export function deviceLanguages(): (string | null | undefined)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
