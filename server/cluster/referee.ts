/** A line of work that the whole server shares, whichever process does it. */
export interface Line {
  name: string;
  atOnce: number;
  /** Whoever would be one more is refused. Without it, all wait. */
  mostWaiting?: number;
}

export type EndTurn = () => void;

export interface Counted {
  /** What had been counted in this window already. */
  before: number;
  endsAtMs: number;
}

/** Keeps the limits that must hold across a server's processes. */
export interface Referee {
  /** Waits for a turn, or answers nothing when the line is full. */
  takeTurn(line: Line): Promise<EndTurn | undefined>;
  count(key: string, amount: number, windowMs: number): Promise<Counted>;
}

/** The referee itself: in the primary process, or in a server's only one. */
export class LocalReferee implements Referee {
  private readonly lines = new Map<string, { running: number; waiting: (() => void)[] }>();
  /** In the order in which they began, so those that have ended are at the front. */
  private readonly windows = new Map<string, Counted>();

  async takeTurn({ name, atOnce, mostWaiting = Infinity }: Line): Promise<EndTurn | undefined> {
    const line = this.lines.get(name) ?? { running: 0, waiting: [] };
    this.lines.set(name, line);
    if (line.running < atOnce) line.running++;
    else if (line.waiting.length < mostWaiting) await new Promise<void>((begin) => line.waiting.push(begin));
    else return undefined;
    return () => {
      const next = line.waiting.shift();
      if (next) next();
      else if (--line.running === 0) this.lines.delete(name);
    };
  }

  async count(key: string, amount: number, windowMs: number): Promise<Counted> {
    const nowMs = Date.now();
    dropEnded(this.windows, nowMs);
    const window = this.windows.get(key) ?? { before: 0, endsAtMs: nowMs + windowMs };
    this.windows.set(key, { ...window, before: window.before + amount });
    return window;
  }
}

/** Drops the windows at the front of the map that have ended. */
export function dropEnded(windows: Map<string, { endsAtMs: number }>, nowMs: number): void {
  for (const [key, { endsAtMs }] of windows) {
    if (endsAtMs > nowMs) return;
    windows.delete(key);
  }
}
