import type english from "@/shared/locales/en/cover";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {},
  notices: {
    absence_reported: {
      title: "{{person}} não poderá ir",
      body: "{{site}}, {{startsAt, moment}}. Abra para buscar cobertura.",
    },
  },
} satisfies Translation<typeof english>;
