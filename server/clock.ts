export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Follows the system's time until it is held at an instant. */
export class HeldClock implements Clock {
  private heldAt?: number;

  now(): Date {
    return new Date(this.heldAt ?? Date.now());
  }

  hold(at: Date): void {
    this.heldAt = at.getTime();
  }

  release(): void {
    this.heldAt = undefined;
  }
}
