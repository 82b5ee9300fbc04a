import type english from "@/shared/locales/en/applications";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    title: "Candidaturas",
    confirmedTitle: "Confirmados",
    tab: { waiting: "Aguardando", past: "Recusadas ou retiradas" },
    empty: {
      open: {
        title: "Nenhuma candidatura aguardando",
        text: "Avisamos quando alguém se candidatar. Você também pode convidar profissionais.",
      },
      closed: { title: "Nenhuma candidatura aguardando", text: "Este plantão não recebe candidaturas agora." },
      past: { title: "Ninguém aqui", text: "As candidaturas recusadas ou retiradas ficam registradas aqui." },
    },
    completedShifts_zero: "Nenhum plantão concluído",
    completedShifts_one: "{{count}} plantão concluído",
    completedShifts_other: "{{count}} plantões concluídos",
    unavailable: "Indisponível",
    blocked: {
      not_verified: "Esta pessoa está sem registro aprovado no momento.",
      credential_mismatch: "O registro desta pessoa não cobre esta especialidade na data do plantão.",
    },
    confirm: "Confirmar",
    confirmName: "Confirmar {{name}}",
    confirmed: "{{name}} está na escala",
    decline: "Recusar",
    declineName: "Recusar {{name}}",
    declineTitle: "Recusar {{name}}?",
    declineText: "A pessoa é avisada e não poderá se candidatar de novo a este plantão.",
    declined: "Candidatura recusada",
    release: "Liberar",
    releaseName: "Liberar {{name}}",
    releaseReason: "Motivo da liberação",
    releaseHint: "O profissional lê este texto, e a vaga reabre.",
    released: "A vaga está livre de novo",
    allocation: "Ver escala",
    allocationOf: "Ver escala de {{name}}",
  },
  refusals: {
    overlap: "Este horário coincide com outro plantão já confirmado para o profissional.",
    application_confirmed: "Esta candidatura já foi confirmada. Só a instituição pode liberar a vaga.",
    application_declined: "A instituição recusou esta candidatura.",
    application_withdrawn: "Esta candidatura foi retirada.",
    not_releasable: "Só é possível liberar quem está confirmado ou faltou.",
  },
  notices: {
    application_received: {
      title: "Nova candidatura",
      body: "Alguém se candidatou ao plantão de {{startsAt, moment}} em {{site}}.",
    },
    application_confirmed: { title: "Plantão confirmado", body: "{{site}} espera você: {{startsAt, moment}}." },
    application_declined: {
      title: "Candidatura recusada",
      body: "{{site}} recusou sua candidatura ao plantão de {{startsAt, moment}}.",
    },
    allocation_released: {
      title: "Você saiu da escala",
      body: "{{site}} liberou você do plantão de {{startsAt, moment}}. Abra para ver o motivo.",
    },
    allocation_shift_cancelled: {
      title: "Seu plantão foi cancelado",
      body: "{{site}} cancelou o plantão de {{startsAt, moment}}. Não é preciso comparecer.",
    },
    allocation_account_deleted: {
      title: "Uma vaga reabriu",
      body: "A pessoa confirmada para {{startsAt, moment}} em {{site}} excluiu a conta.",
    },
  },
  lines: {
    allocation_confirmed: "Confirmação pela instituição",
    allocation_released: "Liberação pela instituição",
    allocation_shift_cancelled: "O plantão foi cancelado",
    allocation_account_deleted: "Escala cancelada: a conta do profissional foi excluída",
  },
} satisfies Translation<typeof english>;
