import type english from "@/shared/locales/en/busy";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    title: "Horários ocupados",
    subtitle:
      "Você não recebe alertas nem convites para estes horários. As instituições só veem que você não está livre.",
    emptyTitle: "Nenhum horário ocupado",
    emptyText: "Marque seu outro emprego ou um compromisso. Você continua podendo se candidatar a qualquer plantão.",
    add: "Marcar horário ocupado",
    save: "Salvar",
    howOften: "Frequência",
    repeat: {
      once: "Uma vez",
      weekly: "Semanal",
      "12x36": "12x36",
    },
    date: {
      once: "Data",
      weekly: "A partir de",
      "12x36": "Próximo dia de trabalho",
    },
    weekdays: "Dias da semana",
    weekday: {
      "1": "Seg",
      "2": "Ter",
      "3": "Qua",
      "4": "Qui",
      "5": "Sex",
      "6": "Sáb",
      "7": "Dom",
    },
    every: {
      "1": "Toda segunda",
      "2": "Toda terça",
      "3": "Toda quarta",
      "4": "Toda quinta",
      "5": "Toda sexta",
      "6": "Todo sábado",
      "7": "Todo domingo",
    },
    everyOtherDay: "12x36, dia sim, dia não",
    start: "Início",
    end: "Fim",
    nextDay: "No dia seguinte",
    next: "Próximo: {{day}}",
    remove: "Remover: {{entry}}",
  },
  refusals: {
    busy_hours_past: "Esse horário já passou.",
    busy_needs_weekday: "Escolha pelo menos um dia.",
    busy_hours_too_many: "O limite é de {{most}} horários. Remova alguns antes.",
  },
  notices: {},
} satisfies Translation<typeof english>;
