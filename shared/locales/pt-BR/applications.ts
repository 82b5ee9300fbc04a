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
    workedHere_one: "{{count}} plantão aqui",
    workedHere_other: "{{count}} plantões aqui",
    noShows_one: "{{count}} falta",
    noShows_other: "{{count}} faltas",
    experience: "“{{experience}}”",
    longRun: "Com este plantão, a pessoa trabalha mais de 24 h seguidas.",
    confirm: "Confirmar",
    confirmName: "Confirmar {{name}}",
    confirmed: "{{name}} está na escala",
    decline: "Recusar",
    declineName: "Recusar {{name}}",
    declineTitle: "Recusar {{name}}?",
    declineText: "A pessoa é avisada e não poderá se candidatar de novo a este plantão.",
    declined: "Candidatura recusada",
    allocation: "Ver detalhes",
    allocationOf: "Ver detalhes de {{name}}",
  },
  refusals: {
    overlap: "Você já tem outro plantão confirmado neste horário.",
    overlap_applicant: "Esta pessoa já tem outro plantão confirmado neste horário.",
    not_verified_applicant: "Esta pessoa está sem registro aprovado no momento.",
    credential_mismatch_applicant: "O registro desta pessoa não cobre esta especialidade na data do plantão.",
    credential_mismatch_category:
      "Sua categoria, $t(credentials.category.{{category}}), não cobre este plantão, que é para: $t(common.specialty.{{specialty}}).",
    credential_mismatch_date: "Seu registro vale até {{validUntil, date}}, antes deste plantão. Renove no Perfil.",
    applicant_blocked: "Sua instituição bloqueou esta pessoa. Para confirmá-la, desbloqueie em Equipe.",
    shift_full_offer: "Alguém pegou este plantão antes de você. Agradecemos a disposição.",
    shift_changed: "Este plantão mudou desde que você o viu. Confira de novo antes de se candidatar.",
    shift_changed_pay:
      "O valor caiu de {{seenPayCents, money}} para {{payCents, money}} desde que você viu este plantão. Confira de novo antes de se candidatar.",
    shift_changed_hours: "O horário mudou desde que você viu este plantão. Confira de novo antes de se candidatar.",
    shift_changed_site: "O local mudou desde que você viu este plantão. Confira de novo antes de se candidatar.",
    shift_changed_specialty:
      "A especialidade mudou desde que você viu este plantão. Confira de novo antes de se candidatar.",
    application_confirmed: "Esta candidatura já foi confirmada. Só a instituição pode tirar alguém da escala.",
    application_declined: "A instituição recusou esta candidatura.",
    application_withdrawn: "Esta candidatura foi retirada.",
    not_releasable: "Só é possível tirar da escala quem está confirmado ou faltou.",
  },
  notices: {
    application_received: {
      title: "Nova candidatura",
      body: "Alguém se candidatou ao plantão de {{startsAt, moment}} em {{site}}.",
    },
    application_confirmed: {
      title: "Plantão confirmado",
      body: "O plantão de {{startsAt, moment}} em {{site}} é seu.",
    },
    application_declined: {
      title: "Candidatura recusada",
      body: "Sua candidatura ao plantão de {{startsAt, moment}} em {{site}} foi recusada.",
    },
    shift_filled: {
      title: "A vaga ficou com outra pessoa",
      body: "O plantão de {{startsAt, moment}} em {{site}} foi preenchido. Se a vaga reabrir, sua candidatura volta a valer.",
    },
    application_unanswered: {
      title: "O plantão já terminou",
      body: "Sua candidatura ao plantão de {{startsAt, moment}} em {{site}} ficou sem resposta e foi encerrada.",
    },
    allocation_released: {
      title: "Você saiu da escala",
      body: "A instituição tirou você do plantão de {{startsAt, moment}} em {{site}}. Abra para ver o motivo.",
    },
    allocation_shift_cancelled: {
      title: "Seu plantão foi cancelado",
      body: "O plantão de {{startsAt, moment}} em {{site}} foi cancelado. Não é preciso comparecer.",
    },
    allocation_account_deleted: {
      title: "Uma vaga reabriu",
      body: "A pessoa confirmada para {{startsAt, moment}} em {{site}} excluiu a conta.",
    },
  },
  lines: {
    allocation_confirmed: "Confirmação pela instituição",
    allocation_released: "Retirada da escala pela instituição",
    allocation_shift_cancelled: "O plantão foi cancelado",
    allocation_account_deleted: "Saiu da escala: a conta do profissional foi excluída",
  },
} satisfies Translation<typeof english>;
