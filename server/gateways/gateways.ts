import type { Logger } from "pino";
import { openMailer, type Mailer } from "@/server/gateways/mail";
import type { AutomaticRail } from "@/server/gateways/pix/automatic-rail";
import { loadOperatorRail } from "@/server/gateways/pix/operator-rail";
import { openPlaces, type Places } from "@/server/gateways/places/places";
import type { Settings } from "@/server/settings";

/** Everything outside the database that services reach. Services know these only by their interfaces. */
export interface Gateways {
  places: Places;
  /** Absent unless the operator set an SMTP server. */
  mailer?: Mailer;
  /** Absent on a live server whose operator has no adapter. */
  pixRail?: AutomaticRail;
}

export async function openGateways(settings: Settings, log: Logger): Promise<Gateways> {
  return {
    // Only a live server may move real money.
    pixRail:
      settings.mode === "live" && settings.pixRailModule ? await loadOperatorRail(settings.pixRailModule) : undefined,
    mailer: openMailer(settings),
    places: openPlaces({
      url: settings.geocoderUrl,
      onFailure: (error) => log.warn({ reason: String(error) }, "The geocoder failed"),
    }),
  };
}
