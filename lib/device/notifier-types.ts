import type { Opened } from "@/lib/device/push-gateway";
import type { Wording } from "@/shared/contracts/live";

export type AlertPermission = "granted" | "unasked" | "denied" | "unsupported";

export interface Alert extends Wording {
  /** Showing or scheduling the same id again replaces the first. */
  id: string;
  opens: Opened;
}

export interface Reminder extends Alert {
  /** From now, so that a wrong clock on the phone moves nothing. */
  inMs: number;
}

/** The device's own notifications. */
export interface Notifier {
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<void>;
  /** Absent where the app cannot open them. */
  openSettings?: () => Promise<void>;
  show(alert: Alert): Promise<void>;
  /** Leaves exactly these scheduled. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Removes everything shown or scheduled. */
  clear(): Promise<void>;
  /** Also hears the tap that started the app. */
  onTap(handler: (opened: Opened) => void): () => void;
}
