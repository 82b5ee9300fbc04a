import { password } from "../cast";
import { anyone, signedIn, type RouteTable } from "../route-samples";

// prettier-ignore
export const table: RouteTable = {
  "get /health": [anyone],
  "get /health/ready": [anyone],
  "get /openapi.json": [anyone],
  "post /auth/sign-up": [anyone, () => ({ body: { email: "new@example.com", password, role: "professional", name: "Eva Melo", phone: "11987654321" } })],
  "post /auth/sign-in": [anyone, (s) => ({ body: s.professional.account })],
  "post /auth/refresh": [anyone, (s) => ({ body: { refreshToken: s.professional.refreshToken } })],
  "post /auth/sign-out": [anyone, (s) => ({ body: { refreshToken: s.professional.refreshToken } })],
  "post /auth/forgot-password": [anyone, (s) => ({ body: { email: s.professional.email } })],
  "post /auth/reset-password": [anyone, (s) => ({ body: { email: s.professional.email, code: s.resetCode, password } })],
  "get /me": [signedIn],
  "put /me/password": [signedIn, () => ({ body: { password, newPassword: "outra-senha-2" } })],
  "get /me/data": [signedIn],
  "get /me/deletion": [signedIn],
  "delete /me": [["otherProfessional", ...signedIn], () => ({ body: { password } })],
  "patch /me": [signedIn, () => ({ body: { name: "Ana Souza", phone: "11912345678" } })],
};
