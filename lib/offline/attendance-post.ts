import { requestKey } from "@/lib/allocation-times";
import { apiUrl } from "@/lib/api/address";
import { call } from "@/lib/api/call";
import { authorised } from "@/lib/api/tokens";
import { readAnswer, send } from "@/lib/api/transport";
import type { QueuedEvent } from "@/lib/offline/attendance-store";
import { clockWentBack, sentTimes } from "@/lib/offline/attendance-time";
import { readAllocation, type Allocation } from "@/shared/contracts/allocations";
import { askForTime, checkIn, checkOut, withdrawTimeRequest } from "@/shared/contracts/attendance";
import type { Contract, Read } from "@/shared/contracts/route";
import { health } from "@/shared/contracts/service";

/** The server dates an event from its receipt, so a request that hangs is better sent afresh. */
const quietly = { background: true, timeout: 20_000 };

/** Not through `call`: the elapsed time is measured anew for each attempt, after any refresh of the token. */
async function postTimed<C extends Contract>(route: C, event: QueuedEvent, body: object): Promise<Read<C, "output">> {
  if (clockWentBack(event)) await call(health, {}, quietly);
  const request = { ...quietly, method: route.method, url: apiUrl(route.path, { id: event.allocationId }) };
  return authorised(async (headers) => {
    const data = { eventId: event.eventId, ...body, ...sentTimes(event) };
    return readAnswer(await send({ ...request, headers, data })) as Read<C, "output">;
  });
}

/** The phone cannot know whether a request that got no answer reached the server, so it looks first. */
async function withdraw(allocationId: string, key: string): Promise<Allocation> {
  const allocation = await call(readAllocation, { params: { id: allocationId } }, quietly);
  const request = allocation.timeRequests.find((asked) => requestKey(asked) === key);
  if (request?.status !== "pending" && request?.status !== "confirmed") return allocation;
  return call(withdrawTimeRequest, { params: { id: request.id } }, quietly);
}

/** Sends one queued event, and answers its allocation as it then stands. */
export async function post(event: QueuedEvent): Promise<Allocation> {
  if (event.type === "gps") return postTimed(event.kind === "check_in" ? checkIn : checkOut, event, event.fix);
  if (event.type === "withdrawal") return withdraw(event.allocationId, event.requestKey);
  const { kind, at, reason } = event;
  return (await postTimed(askForTime, event, { kind, at, reason })).allocation;
}
