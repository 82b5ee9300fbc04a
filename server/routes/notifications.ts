import { serve } from "@/server/http/serve";
import { readChoices, saveChoices, savePushToken } from "@/server/services/notifications/choices";
import { countUnread, listNotifications, markRead } from "@/server/services/notifications/inbox";
import { readMailAlerts, saveMailAlerts } from "@/server/services/notifications/mail";
import * as contracts from "@/shared/contracts/notifications";

export const notificationRoutes = [
  serve(contracts.listNotifications, ({ ctx, actor, query, language }) =>
    listNotifications(ctx, actor, query, language),
  ),
  serve(contracts.countUnread, ({ ctx, actor, query }) => countUnread(ctx, actor, query.folded)),
  serve(contracts.markRead, ({ ctx, actor, body }) => markRead(ctx, actor, body)),
  serve(contracts.readNotificationChoices, ({ ctx, actor }) => readChoices(ctx, actor)),
  serve(contracts.saveNotificationChoices, ({ ctx, actor, body }) => saveChoices(ctx, actor, body)),
  serve(contracts.readMailAlerts, ({ ctx, actor }) => readMailAlerts(ctx, actor)),
  serve(contracts.saveMailAlerts, ({ ctx, actor, body, language }) => saveMailAlerts(ctx, actor, body.on, language)),
  serve(contracts.savePushToken, ({ ctx, actor, body }) => savePushToken(ctx, actor, body.pushToken)),
];
