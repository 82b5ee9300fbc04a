import type { Server as HttpServer } from "node:http";
import { decodeJwt } from "jose";
import { Server, type Socket } from "socket.io";
import { FeedWatchers } from "@/server/http/feed-watchers";
import { describeError } from "@/server/log";
import { actorOfSignIn, authenticate } from "@/server/services/accounts/tokens";
import type { Actor } from "@/server/services/actor";
import type { Context } from "@/server/services/context";
import { readBatch } from "@/server/services/notifications/inbox";
import { Refused } from "@/server/services/refused";
import type { Audience, Signal } from "@/server/services/signals";
import type { FeedEvents, FeedRequests } from "@/shared/contracts/feed";
import { livePath, type LiveEvents } from "@/shared/contracts/live";

interface Admission {
  actor: Actor;
  expiresAtMs: number;
  /** `accessChanges` when the handshake began. */
  accessChangesSeen: number;
}

type Silent = Record<string, never>;
type Listener = Socket<FeedRequests, LiveEvents & FeedEvents, Silent, Admission>;

const expiryCheckEveryMs = 1000;
const handshakeLimits = { maxHttpBufferSize: 4096, connectTimeout: 10_000 };

function roomsOf({ userIds = [], orgId, reviewers }: Audience): string[] {
  return [
    ...userIds.map((id) => `user:${id}`),
    ...(orgId ? [`org:${orgId}`] : []),
    ...(reviewers ? ["reviewers"] : []),
  ];
}

function seat(socket: Listener): void {
  const { userId, orgId, role } = socket.data.actor;
  for (const room of socket.rooms) if (room !== socket.id) void socket.leave(room);
  void socket.join(roomsOf({ userIds: [userId], orgId: orgId ?? undefined, reviewers: role === "reviewer" }));
}

/** The live connection. Every process hears every signal through the database, and tells only its own sockets. */
export class Live {
  private readonly io: Server<FeedRequests, LiveEvents & FeedEvents, Silent, Admission>;
  private readonly expiryCheck: NodeJS.Timeout;
  private readonly watchers = new FeedWatchers();
  private turns: Promise<void> = Promise.resolve();
  private accessChanges = 0;

  constructor(
    private readonly ctx: Context,
    http: HttpServer,
  ) {
    this.io = new Server(http, { path: livePath, transports: ["websocket"], serveClient: false, ...handshakeLimits });
    this.io.use((socket, next) => this.admit(socket).then(() => next(), next));
    this.io.on("connection", (socket) => {
      seat(socket);
      this.watchers.welcome(socket);
      // Until now it was in no room, so a change to its own access would have passed it by.
      if (socket.data.accessChangesSeen !== this.accessChanges) this.inTurn(() => this.readmit(socket));
    });
    this.expiryCheck = setInterval(() => this.dropExpired(), expiryCheckEveryMs).unref();
  }

  hear(signal: Signal): void {
    if (signal.type === "access_changed" || signal.type === "resumed") this.accessChanges++;
    if (this.io.sockets.sockets.size > 0) this.inTurn(() => this.relay(signal));
  }

  /** Clients take it for a break, and reconnect to whichever process answers next. */
  async close(): Promise<void> {
    clearInterval(this.expiryCheck);
    this.io.engine.close();
    await this.turns;
  }

  /** The error's message is all that the client sees: `signed_out` asks it for a newer token. */
  private async admit(socket: Listener): Promise<void> {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== "string") throw new Error("signed_out");
    const accessChangesSeen = this.accessChanges;
    try {
      const actor = await authenticate(this.ctx, token);
      socket.data = { actor, accessChangesSeen, expiresAtMs: (decodeJwt(token).exp ?? 0) * 1000 };
    } catch (error) {
      if (error instanceof Refused) throw new Error("signed_out");
      this.ctx.log.error({ error: describeError(error) }, "live handshake failed");
      throw new Error("server_error");
    }
  }

  /** One at a time, so that news which follows the end of someone's access never overtakes it. */
  private inTurn(step: () => Promise<void>): void {
    this.turns = this.turns.then(step).catch((error: unknown) => {
      this.ctx.log.error({ error: describeError(error) }, "live signal failed");
      // Nobody knows who missed what. Reconnecting checks each one's access and catches them up.
      this.io.disconnectSockets(true);
    });
  }

  private async relay(signal: Signal): Promise<void> {
    switch (signal.type) {
      case "changed":
        return this.emitTo(signal.audience, "changed", signal.topics);
      case "notified":
        return this.push(signal.batchId);
      case "listed":
        return this.watchers.hear(signal);
      case "access_changed":
        return this.readmitUser(signal.userId);
      case "resumed":
        // News and ended sign-ins may both have been missed.
        return this.io.disconnectSockets(true);
    }
  }

  private emitTo<Event extends keyof LiveEvents>(
    audience: Audience,
    event: Event,
    ...news: Parameters<LiveEvents[Event]>
  ): void {
    const occupied = roomsOf(audience).filter((room) => this.io.sockets.adapter.rooms.has(room));
    // With no room named, socket.io would send to everyone.
    if (occupied.length > 0) this.io.to(occupied).emit<keyof LiveEvents>(event, ...news);
  }

  private async push(batchId: string): Promise<void> {
    const batch = await readBatch(this.ctx, batchId);
    if (!batch) return;
    this.emitTo({ userIds: batch.userIds.alerted }, "notified", batch.message);
    this.emitTo({ userIds: batch.userIds.muted }, "changed", ["notifications"]);
  }

  private async readmitUser(userId: string): Promise<void> {
    const { adapter, sockets } = this.io.sockets;
    const socketIds = roomsOf({ userIds: [userId] }).flatMap((room) => [...(adapter.rooms.get(room) ?? [])]);
    await Promise.all(socketIds.flatMap((id) => sockets.get(id) ?? []).map((socket) => this.readmit(socket)));
  }

  private async readmit(socket: Listener): Promise<void> {
    const actor = await actorOfSignIn(this.ctx, socket.data.actor.signInId);
    if (!actor) return void socket.disconnect(true);
    if (!socket.connected || actor.orgId === socket.data.actor.orgId) return;
    socket.data.actor = actor;
    seat(socket);
    socket.emit("moved");
  }

  private dropExpired(): void {
    const nowMs = this.ctx.clock.now().getTime();
    for (const socket of this.io.sockets.sockets.values())
      if (socket.data.expiresAtMs <= nowMs) socket.disconnect(true);
  }
}
