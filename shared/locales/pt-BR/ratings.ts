import type english from "@/shared/locales/en/ratings";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    rate: "Avaliar",
    rateSpoken: "Avaliar {{name}}, {{day}}",
    question: { organisation: "Como foi trabalhar lá?", professional: "Como foi o trabalho?" },
    comment: "Comentário (opcional)",
    commentHint: "Outras pessoas poderão ler, sem o seu nome. Não cite pacientes.",
    chooseStars: "Escolha de 1 a 5 estrelas.",
    send: "Enviar avaliação",
    sent: "Avaliação enviada. Obrigado!",
    offline: "Conecte-se para enviar a avaliação.",
    seeRatings: "Ver avaliações",
    title: "Avaliações",
    source: "Avaliações feitas só após plantões cumpridos",
    nobodyToRate: "Não há ninguém para você avaliar neste plantão.",
    empty: { title: "Ainda sem avaliações", text: "As avaliações aparecem aqui depois do primeiro plantão cumprido." },
  },
  refusals: {
    already_rated: "Este plantão já foi avaliado.",
    not_worked_yet: "Um plantão só pode ser avaliado depois do check-out.",
  },
  notices: {},
} satisfies Translation<typeof english>;
