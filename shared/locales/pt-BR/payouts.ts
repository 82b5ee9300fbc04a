import type english from "@/shared/locales/en/payouts";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    reason: {
      passing_fault: "O banco teve uma falha temporária.",
      refused_key: "O banco recusou a chave Pix.",
      no_funds: "Faltou saldo na conta da instituição.",
      other_refusal: "O banco recusou o pagamento.",
      amount_mismatch: "O banco informou um valor diferente.",
      not_received: "Um revisor anulou o pagamento registrado.",
    },
  },
  refusals: {
    payout_is_processing:
      "Este pagamento já está a caminho. Só é possível pagar de outra forma depois de registrar que essa tentativa não foi paga.",
    payout_is_paid: "Este pagamento já foi feito.",
    payout_is_failed: "Este pagamento aguarda a correção da chave Pix ou um revisor.",
    payouts_overdue:
      "Há profissional esperando seu pagamento há mais de {{days}} dias. Pague em Pagamentos para voltar a publicar.",
    no_automatic_rail: "Este servidor não está conectado a um banco. Pague por código Pix ou arquivo bancário.",
    rail_is_manual: "Sua instituição não paga automaticamente. Pague por código Pix ou arquivo bancário.",
  },
  notices: {
    payout_to_pay: { title: "Pagamento a fazer", body: "{{amountCents, money}} a pagar pelo plantão em {{site}}." },
    payout_paid: {
      title: "Pagamento feito",
      body: "{{amountCents, money}} pagos por Pix pelo seu plantão em {{site}}.",
    },
    payout_key_refused: {
      title: "Corrija sua chave Pix",
      body: "O banco recusou sua chave. Corrija para receber {{amountCents, money}}.",
    },
    payout_no_funds: {
      title: "Saldo insuficiente",
      body: "O banco não conseguiu pagar {{amountCents, money}}. Reponha o saldo e pague de novo.",
    },
    payout_failed: {
      title: "O pagamento falhou",
      body: "{{amountCents, money}} do plantão em {{site}} continuam em aberto. Um revisor vai analisar.",
    },
    payout_mismatch: {
      title: "Pagamento divergente",
      body: "O que o banco pagou não confere com os {{amountCents, money}} do plantão em {{site}}. Um revisor vai analisar.",
    },
    payout_do_not_pay: {
      title: "Não pague de novo",
      body: "Uma tentativa anterior pagou {{amountCents, money}} do plantão em {{site}}. O código ou arquivo mais recente não deve ser pago.",
    },
    payout_reminder: {
      title: "Há profissional esperando",
      body: "{{amountCents, money}} do plantão em {{site}} ainda não foram pagos.",
    },
    payout_overdue: {
      title: "Pagamento atrasado",
      body: "{{amountCents, money}} aguardam há mais de 14 dias. Não é possível publicar plantões até pagar.",
    },
    pix_key_changed: {
      title: "Sua chave Pix foi alterada",
      body: "Se não foi você, troque sua senha e sua chave agora.",
    },
  },
  lines: {
    payout_created: "Pagamento de {{amountCents, money}} criado",
    payout_sent: "{{amountCents, money}} enviados ao banco",
    payout_code_opened: "Código Pix de {{amountCents, money}} aberto",
    payout_filed: "{{amountCents, money}} incluídos em arquivo bancário",
    payout_attempt_voided: "Tentativa de pagar {{amountCents, money}} cancelada",
    payout_paid: "O banco pagou {{amountCents, money}}",
    payout_recorded: "Pix de {{amountCents, money}} registrado como pago pela instituição",
    payout_rejected: "{{amountCents, money}} não foram pagos. $t(payouts.reason.{{reason}})",
    payout_paid_twice: "Mais {{paidCents, money}} foram pagos por um pagamento já quitado",
    payout_amount_differs: "O banco pagou {{paidCents, money}} em vez de {{amountCents, money}}",
    payout_key_corrected: "Chave Pix corrigida; {{amountCents, money}} serão pagos nela",
    payout_retried: "Nova tentativa de pagar {{amountCents, money}} solicitada",
    payout_overdue: "{{amountCents, money}} em atraso: mais de 14 dias de espera",
  },
} satisfies Translation<typeof english>;
