import { eitherRole, manager, on, signedIn, type RouteTable } from "../route-samples";

// prettier-ignore
export const table: RouteTable = {
  "get /sites/:id/professionals": [manager, (s) => on(s.manager.site)],
  "post /shifts/:id/invitations": [manager, (s) => on(s.openShift, { professionalId: s.professional.id })],
  "get /notifications": [signedIn],
  "get /notifications/unread": [signedIn],
  "post /notifications/read": [signedIn],
  "get /me/notification-choices": [signedIn],
  "put /me/notification-choices": [signedIn, () => ({ body: { mutedKinds: ["case"] } })],
  "get /me/mail-alerts": [eitherRole],
  "put /me/mail-alerts": [eitherRole, () => ({ body: { on: false } })],
  "put /me/push-token": [signedIn, () => ({ body: { pushToken: "device-1" } })],
};
