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

/** Android's foreground service, which keeps the app running for as long as its notification shows. */
export interface ForegroundService {
  /** Must be called as the bundle loads. The service ends when `work` does, and `stopped` aborts when it should. */
  define(work: (stopped: AbortSignal) => Promise<void>): void;
  /** Starts it, or rewords the notification of the one that is running. Android allows a start only from the front. */
  start(wording: Wording & { stopLabel: string }): Promise<void>;
  stop(): void;
}

/** Android settings that make alerts late, and that only the user can change. */
export type Hindrance = "inexactAlarms" | "batterySaving";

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
  /** Android only. */
  service?: ForegroundService;
  /** Android only. */
  hindrances?: { read(): Promise<Record<Hindrance, boolean>>; openSetting(hindrance: Hindrance): Promise<void> };
}
