import type english from "@/shared/locales/en/shifts";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {
    shift_stale: "Este plantão foi alterado enquanto você editava. Confira as condições atuais e salve de novo.",
    shift_not_draft: "Só um rascunho pode ser excluído. Um plantão publicado deve ser cancelado.",
    term_frozen: "Isto não muda enquanto houver alguém confirmado. Libere a pessoa antes ou publique outro plantão.",
    only_rises: "Com alguém confirmado, este número só pode aumentar.",
    pay_frozen: "O valor não muda depois do primeiro check-in.",
    series_date_past: "O plantão de {{date, date}} já teria terminado. Remova essa data.",
    shift_full: "Todas as vagas deste plantão foram preenchidas.",
    shift_ended: "Este plantão já terminou.",
    shift_cancelled: "Este plantão foi cancelado.",
    shift_started: "Já houve check-in, então este plantão não pode mais ser cancelado.",
    shift_in_past: "O fim deste plantão já passou. Escolha uma data ou um horário mais adiante.",
    site_unconfirmed: "Confirme o ponto desta unidade no mapa, em Unidades, antes de publicar nela.",
    hiring_suspended: "Sua instituição está suspensa e não pode publicar plantões nem confirmar candidaturas.",
  },
  notices: {
    shift_changed: {
      title: "O plantão da sua candidatura mudou",
      body: "{{site}} mudou as condições de {{startsAt, moment}}, e sua candidatura foi retirada. Candidate-se de novo se quiser.",
    },
    pay_raised: {
      title: "O valor aumentou",
      body: "{{site}} agora paga {{payCents, money}} por {{startsAt, moment}}.",
    },
    shift_cancelled: { title: "Plantão cancelado", body: "{{site}} cancelou o plantão de {{startsAt, moment}}." },
  },
} satisfies Translation<typeof english>;
