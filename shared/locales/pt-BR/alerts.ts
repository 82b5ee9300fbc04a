import type english from "@/shared/locales/en/alerts";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    title: "Buscar profissionais",
    subtitle: "Profissionais verificados que moram perto da unidade, a começar pelos mais bem avaliados.",
    forShift: "Convidando para este plantão",
    site: "Perto de",
    specialty: "Especialidade",
    anySpecialty: "Todas as especialidades",
    distance: "Distância",
    upToKm: "Até {{km}} km",
    rating: "Avaliação",
    anyRating: "Qualquer nota",
    ratedFrom: "Nota {{stars, number}}+",
    livesWithin: "Mora num raio de cerca de {{km}} km",
    emptyTitle: "Ninguém encontrado",
    emptyText: "Aumente a distância ou diminua a nota.",
    emptyAtWidest:
      "Ainda não há ninguém com esse perfil em 100 km. Um plantão publicado também alcança quem prefere não aparecer na busca.",
    noSiteTitle: "Nenhuma unidade ainda",
    noSiteText: "Cadastre uma unidade para ver quem mora perto dela.",
    addSite: "Cadastrar unidade",
    widen: "Ampliar a busca",
    invite: "Convidar",
    inviteNamed: "Convidar {{name}}",
    offer: "Oferecer plantão",
    offerNamed: "Oferecer plantão a {{name}}",
    preConfirm: "Confirmar quem aceitar",
    preConfirmHint: "Ao aceitar, a pessoa já entra na escala, se ainda houver vaga.",
    standing: {
      invited: "Convite enviado",
      applied: "Já se candidatou",
      confirmed: "Na escala",
      declined: "Recusou",
      turned_down: "Candidatura recusada",
      not_free: "Sem horário livre",
    },
    outcome: {
      sent: "Convite enviado para {{name}}",
      invited: "{{name}} já recebeu um convite para este plantão.",
      applied: "{{name}} já se candidatou a este plantão.",
      confirmed: "{{name}} já está na escala deste plantão.",
      declined: "{{name}} recusou este plantão.",
      turned_down: "Você recusou a candidatura de {{name}} a este plantão.",
    },
    chooseShift: "Convidar {{name}}",
    noShiftTitle: "Nenhum plantão aberto compatível",
    noShiftText: "Publique um plantão em uma das especialidades desta pessoa para poder convidá-la.",
    postShift: "Publicar plantão",
  },
  refusals: {
    invitation_needs_publishing: "Publique este plantão antes de convidar alguém.",
    not_free: "Esta pessoa não está livre nesse horário.",
    invitee_blocked: "Você bloqueou esta pessoa. Desbloqueie em Equipe antes de convidar.",
    invitee_confirmed: "Já está na escala deste plantão.",
    invitee_turned_down: "Você recusou a candidatura desta pessoa a este plantão.",
    invitee_applied: "Já se candidatou a este plantão.",
    invitee_declined: "Recusou este plantão.",
    invitee_invited: "Já recebeu o convite para este plantão.",
  },
  notices: {
    urgent_shift: {
      title: "Plantão urgente: $t(common.specialty.{{specialty}})",
      body: "{{site}} precisa de alguém para {{startsAt, moment}}, por {{payCents, money}}.",
    },
    shift_offered: {
      title: "Um plantão é seu, se você pegar",
      body: "{{site}} oferece a você {{startsAt, moment}}, por {{payCents, money}}. Quem pegar primeiro fica com a vaga.",
    },
    shifts_offered: {
      title: "{{shifts}} plantões oferecidos a você",
      body: "De {{organisation}}, a partir de {{startsAt, moment}}. Pegue todos ou só alguns.",
    },
    invitation_ended: {
      title: "Um convite deixou de valer",
      body: "{{site}} alterou ou cancelou o plantão de {{startsAt, moment}}, e o seu convite não vale mais.",
    },
    invitation_withdrawn: {
      title: "Um convite foi cancelado",
      body: "{{site}} cancelou o convite para {{startsAt, moment}}.",
    },
    slot_reopened: {
      title: "Uma vaga reabriu",
      body: "{{site}} voltou a precisar de alguém para {{startsAt, moment}}. Sua candidatura continua valendo: retire-a se não puder mais ir.",
    },
    invited_to_apply: {
      title: "Convite para um plantão",
      body: "{{site}} convidou você a se candidatar para {{startsAt, moment}}, por {{payCents, money}}.",
    },
  },
} satisfies Translation<typeof english>;
