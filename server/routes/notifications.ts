import { serve } from "@/server/http/serve";
import { readChoices, saveChoices, savePushToken } from "@/server/services/notifications/choices";
import { countUnread, listNotifications, markRead } from "@/server/services/notifications/inbox";
import * as contracts from "@/shared/contracts/notifications";

export const notificationRoutes = [
  serve(contracts.listNotifications, ({ ctx, actor, query, language }) =>
    listNotifications(ctx, actor, query, language),
  ),
  serve(contracts.countUnread, ({ ctx, actor }) => countUnread(ctx, actor)),
  serve(contracts.markRead, ({ ctx, actor, body }) => markRead(ctx, actor, body.batchId)),
  serve(contracts.readNotificationChoices, ({ ctx, actor }) => readChoices(ctx, actor)),
  serve(contracts.saveNotificationChoices, ({ ctx, actor, body }) => saveChoices(ctx, actor, body)),
  serve(contracts.savePushToken, ({ ctx, actor, body }) => savePushToken(ctx, actor, body.pushToken)),
];
