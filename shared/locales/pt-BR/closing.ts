import type english from "@/shared/locales/en/closing";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    title: "Fechar o mês",
    subtitle: "Cada plantão iniciado no mês, das horas ao Pix.",
    status: {
      open_one: "Falta resolver {{count}} pendência",
      open_other: "Falta resolver {{count}} pendências",
      running: "Nada pendente até agora",
      closed: "O mês está fechado",
    },
    statusText: {
      open: "Cada linha abaixo abre a sua lista.",
      running: "Ele fecha depois do último dia.",
      closed: "Todos os plantões estão aprovados e pagos, sem casos abertos.",
    },
    noneLeft: "Nenhum neste mês",
    noneLeftText: "Volte para ver o que mais falta para fechar o mês.",
    step: {
      unfinished: "Plantões não terminados",
      unanswered: "Horas sem aprovação",
      cases: "Casos abertos",
      owed: "Devido",
      failed: "Pagamento com falha",
      on_the_way: "A caminho",
      paid: "Pago",
      overpaid: "Pago a mais",
      overdue: "Atrasado",
    },
    about: {
      unfinished: "Confirmados ou em andamento",
      unanswered: "Inclui pedidos de horário e de adicional",
      cases: "Em análise",
      owed: "Aprovado e não enviado",
      failed: "Continua devido",
      on_the_way: "Enviado e ainda não confirmado",
      paid: "Bruto, antes das retenções",
      overpaid: "Registre como devolvido ou perdoado",
      overdue: "Parte do que falta pagar. Impede publicar",
    },
    export: {
      title: "Para o seu contador",
      subtitle:
        "Favorecido, CPF ou CNPJ, bruto, retenções, líquido, data e identificador do Pix, com totais por pessoa.",
      work: "Plantões iniciados em {{month}}, pagos ou não.",
      payment: "Cada Pix pago em {{month}}, seja qual for a data do plantão. É assim que o fisco conta.",
      get: "{{kind}} de {{month}}",
      logged: "O arquivo traz CPFs completos, por isso cada download fica registrado.",
      taken: "{{kind}}, {{basis}}: {{name}}, {{moment}}",
    },
  },
  refusals: {},
  notices: {},
} satisfies Translation<typeof english>;
