import type english from "@/shared/locales/en/cases";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    kind: {
      dispute: "Contestação de horas",
      contest: "Contestação do profissional",
      unanswered_request: "Pedido de horário sem resposta",
      cancelled_check_in: "Check-in após cancelamento",
      payout_failed: "Pagamento que falhou",
      payout_not_received: "Pagamento não recebido",
      payout_mismatch: "Pagamento divergente",
    },
  },
  refusals: {},
  notices: {
    case_opened: { title: "Novo caso", body: "$t(cases.kind.{{kind}}) em {{site}}." },
  },
  lines: {
    case_opened: "Enviado aos revisores: $t(cases.kind.{{kind}})",
    paid_in_full: "Pago por completo: {{amountCents, money}}",
    owed_again: "Voltou a ter valor em aberto",
  },
} satisfies Translation<typeof english>;
