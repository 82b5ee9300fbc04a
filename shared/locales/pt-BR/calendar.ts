import type english from "@/shared/locales/en/calendar";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
