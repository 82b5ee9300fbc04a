import { getCalendars } from "expo-localization";

/** The device's time zone, for a time that belongs to no site. */
export function readersZone(): string {
  return getCalendars()[0].timeZone ?? "America/Sao_Paulo";
}
