import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import { subMinutes } from "date-fns/subMinutes";
import { Cast, fixAt, hospitalPoint, password } from "./cast";
import { launch } from "./server-process";

/** A live server has no controls: its reviewer comes from the operator's command, and its clock cannot be moved. */
export class LiveCast extends Cast {
  constructor(
    url: string,
    private readonly operator: { cli: string; settings: object },
  ) {
    super(url);
  }

  override async reviewer() {
    const email = `${randomUUID()}@example.com`;
    const { cli, settings } = this.operator;
    const { code, output } = await launch(cli, ["add-reviewer", email], settings, password).ended;
    if (code !== 0) throw new Error(output);
    return this.signedIn(email);
  }

  /** Two hours for R$ 240,00, of which the first is over. */
  shiftUnderWay(manager, fields = {}) {
    const start = subMinutes(new Date(), 60);
    const hours = { startsAt: start.toISOString(), endsAt: addHours(start, 2).toISOString() };
    return this.publishedShift(manager, { ...hours, ...fields });
  }

  /** Checks in with an event that waited half an hour on the phone, and checks out now. */
  async workHalfAnHour(professional, allocation) {
    const now = new Date();
    const times = { capturedAt: subMinutes(now, 30).toISOString(), sentAt: now.toISOString() };
    await professional.post(`/allocations/${allocation.id}/check-in`, fixAt(hospitalPoint, times));
    return professional.post(`/allocations/${allocation.id}/check-out`, fixAt());
  }
}
