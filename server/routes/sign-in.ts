import { guesserAddress } from "@/server/http/client-address";
import { dropCookie, handOver, presentedToken } from "@/server/http/refresh-cookie";
import { serve } from "@/server/http/serve";
import { readMe } from "@/server/services/accounts/me";
import { signIn, signUp } from "@/server/services/accounts/sign-in";
import { refresh, signOut } from "@/server/services/accounts/tokens";
import * as contracts from "@/shared/contracts/accounts";

export const signInRoutes = [
  serve(contracts.signUp, async (call) => handOver(call, await signUp(call.ctx, call.body))),
  serve(contracts.signIn, async (call) =>
    handOver(call, await signIn(call.ctx, call.body, guesserAddress(call.request))),
  ),
  serve(contracts.refresh, async (call) => handOver(call, await refresh(call.ctx, presentedToken(call)))),
  serve(contracts.signOut, async (call) => {
    await signOut(call.ctx, presentedToken(call));
    dropCookie(call);
  }),
  serve(contracts.readMe, ({ ctx, actor }) => readMe(ctx, actor)),
];
