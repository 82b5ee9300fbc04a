import { serve } from "@/server/http/serve";
import { listFeed } from "@/server/services/feed/list-feed";
import * as contracts from "@/shared/contracts/feed";

export const feedRoutes = [serve(contracts.listFeed, ({ ctx, actor, query }) => listFeed(ctx, actor, query))];
