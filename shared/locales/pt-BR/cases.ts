import type english from "@/shared/locales/en/cases";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    kind: {
      dispute: "Contestação de horas",
      contest: "Contestação do profissional",
      unanswered_request: "Pedido de horário sem resposta",
      cancelled_check_in: "Check-in após cancelamento",
      late_evidence: "Horário recebido após a aprovação",
      unanswered_extra: "Pedido de hora extra sem resposta",
      payout_unconfirmed: "Pagamento sem confirmação",
      withholding_challenged: "Retenção contestada",
      payout_failed: "Pagamento que falhou",
      payout_not_received: "Pagamento não recebido",
      payout_mismatch: "Pagamento divergente",
    },
    title: "Casos",
    one: "Caso",
    subtitle: "O que os dois lados não resolveram, do mais antigo ao mais novo.",
    show: "Casos a mostrar",
    filter: {
      open: "Abertos",
      hours: "Horas",
      payouts: "Pagamentos",
      closed: "Encerrados",
    },
    empty: {
      title: "Nenhum caso aqui",
      body: "Contestações e pagamentos travados chegam sozinhos.",
    },
    choose: {
      title: "Escolha um caso",
      body: "As provas e a linha do tempo abrem aqui.",
    },
    openedOn: "Aberto em {{moment}}",
    open: "Aberto",
    closed: "Encerrado",
    decision: "Decisão do revisor",
    settledItself: "Este caso se encerrou sem um revisor. A linha do tempo mostra como.",
    award: {
      title: "Decidir as horas",
      minutes: "Tempo a pagar",
      range: "De {{least, duration}} a {{most, duration}}, por exemplo {{hours}} ou {{hours}}h30.",
      outcome: "{{minutes, duration}} = {{amountCents, money}}, dos quais {{dueCents, money}} são novos.",
      lowers:
        "{{minutes, duration}} = {{amountCents, money}}, ou {{dueCents, money}} a menos. O que já foi enviado aparece como pago a mais.",
      recorded: "Registrado",
      requested: "Pedido",
      awarded: "Aprovado até agora",
      reason: "Motivo, que os dois lados vão ler",
      send: "Decidir e encerrar o caso",
      sent: "Caso encerrado",
    },
  },
  refusals: {
    less_than_agreed: "A instituição já concordou com {{minutes, duration}}. Conceda esse tempo ou mais.",
    more_than_possible: "Conceda no máximo {{minutes, duration}}.",
  },
  notices: {
    case_opened: {
      title: "Novo caso",
      body: "$t(cases.kind.{{kind}}) em {{site}}.",
    },
    hours_decided: {
      title: "Um revisor decidiu as horas",
      body: "{{minutes, duration}}, {{amountCents, money}}, por {{site}}, {{startsAt, moment}}.",
    },
  },
  lines: {
    case_opened: "Enviado aos revisores: $t(cases.kind.{{kind}})",
    hours_decided: "Decisão de {{minutes, duration}}: {{amountCents, money}}",
    nothing_awarded: "Decisão de que nada é devido",
    paid_in_full: "Pago por completo: {{amountCents, money}}",
    owed_again: "Voltou a ter valor em aberto",
  },
} satisfies Translation<typeof english>;
