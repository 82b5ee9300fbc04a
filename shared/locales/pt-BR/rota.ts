import type english from "@/shared/locales/en/rota";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
