import { randomUUID } from "node:crypto";
import type { Opened, PushGateway, PushMessage } from "@/lib/device/push-gateway";

/** The local `PushGateway`: it emits the urgent-shift messages that a test scripts. */
export class ScriptedPush implements PushGateway {
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly openHandlers = new Set<(opened: Opened) => void>();

  register = async () => "scripted:1";

  onMessage(handler) {
    this.messageHandlers.add(handler);
    return () => void this.messageHandlers.delete(handler);
  }

  onOpen(handler) {
    this.openHandlers.add(handler);
    return () => void this.openHandlers.delete(handler);
  }

  emitUrgentShift(shiftId: string) {
    const subject = { kind: "urgent_shift", recordType: "shift", recordId: shiftId } as const;
    const message = { ...subject, batchId: randomUUID(), title: "Urgent shift: Nursing", body: "Tonight at 19:00." };
    this.messageHandlers.forEach((handler) => handler(message));
  }

  open(opened: Opened) {
    this.openHandlers.forEach((handler) => handler(opened));
  }
}
