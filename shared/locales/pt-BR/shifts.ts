import type english from "@/shared/locales/en/shifts";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {
    shift_full: "Todas as vagas deste plantão foram preenchidas.",
    shift_ended: "Este plantão já terminou.",
    shift_cancelled: "Este plantão foi cancelado.",
    shift_started: "Já houve check-in, então este plantão não pode mais ser cancelado.",
    shift_in_past: "O fim deste plantão já passou. Escolha uma data ou um horário mais adiante.",
    site_unconfirmed: "Confirme o ponto desta unidade no mapa, em Unidades, antes de publicar nela.",
    hiring_suspended: "Sua instituição está suspensa e não pode publicar plantões nem confirmar candidaturas.",
  },
  notices: {
    shift_cancelled: { title: "Plantão cancelado", body: "{{site}} cancelou o plantão de {{startsAt, moment}}." },
  },
} satisfies Translation<typeof english>;
