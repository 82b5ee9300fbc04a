import { fixAt, hospitalPoint } from "./cast";

/** A time of day around the usual shift: from noon on it is the evening that it starts, before noon the morning after. */
export function night(time, daysLater = 0) {
  const day = 10 + daysLater + (time < "12:00" ? 1 : 0);
  return new Date(`2027-02-${day}T${time}-03:00`).toISOString();
}

/** The body of an event that waited on a phone whose clock is right. */
export function queued(capturedAt, sentAt, point = hospitalPoint, fields = {}) {
  return fixAt(point, { capturedAt, sentAt, ...fields });
}
