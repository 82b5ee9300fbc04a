import type english from "@/shared/locales/en/calendar";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    add: "Adicionar à agenda",
    addSpoken: "Adicionar à agenda: {{day}}",
    event: {
      title: "Plantão: {{site}}",
      pay: "{{payCents, money}}",
      paidOn: "{{payCents, money}}, pagamento em {{payDate, date}}",
    },
    showMonth: "Ver o mês",
    title: "Meu mês",
    mark: { confirmed: "Seu plantão", applied: "Candidatura", busy: "Horário ocupado" },
    total_zero: "Nenhum plantão seu neste mês",
    total_one: "{{count}} plantão · {{minutes, duration}}",
    total_other: "{{count}} plantões · {{minutes, duration}}",
    busy: "Horário ocupado: {{hours}}",
    free: "Você não tem nada neste dia.",
    find: "Buscar plantões neste dia",
  },
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
