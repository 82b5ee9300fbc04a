/** The system's own timetable for work while the app is closed. A browser has none. */
export interface Scheduler {
  /** Must be called as the bundle loads, since the system may start the app for this work alone. */
  define(work: () => Promise<void>): void;
  /** Asks for the work to be run from now on, and answers whether the system allows it. */
  start(): Promise<boolean>;
  stop(): Promise<void>;
}
