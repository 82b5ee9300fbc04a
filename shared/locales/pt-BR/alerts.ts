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
    standing: { invited: "Convite enviado", applied: "Já se candidatou" },
    outcome: {
      sent: "Convite enviado para {{name}}.",
      invited: "{{name}} já recebeu um convite para este plantão.",
      applied: "{{name}} já se candidatou a este plantão.",
    },
    chooseShift: "Convidar {{name}}",
    noShiftTitle: "Nenhum plantão aberto compatível",
    noShiftText: "Publique um plantão em uma das especialidades desta pessoa para poder convidá-la.",
    postShift: "Publicar plantão",
  },
  refusals: {
    invitation_needs_publishing: "Publique este plantão antes de convidar alguém.",
  },
  notices: {
    urgent_shift: {
      title: "Plantão urgente: $t(common.specialty.{{specialty}})",
      body: "{{site}} precisa de alguém para {{startsAt, moment}}, por {{payCents, money}}.",
    },
    invited_to_apply: {
      title: "Convite para um plantão",
      body: "{{site}} convidou você a se candidatar para {{startsAt, moment}}, por {{payCents, money}}.",
    },
  },
} satisfies Translation<typeof english>;
