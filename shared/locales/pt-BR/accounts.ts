import type english from "@/shared/locales/en/accounts";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    reset: {
      title: "Redefinir a senha",
      askText: "Digite o e-mail com que você entra.",
      ask: "Pedir um código",
      haveCode: "Já tenho um código",
      askAgain: "Pedir outro código",
      email: "Se este e-mail tiver uma conta, um código está a caminho. Ele vale uma vez, por {{minutes}} minutos.",
      operator: "Este servidor não envia e-mails. Peça um código a quem administra o Plantonista e digite-o aqui.",
      code: "Código",
      signsOut: "Sua conta será desconectada dos outros aparelhos.",
      save: "Salvar e entrar",
      mailSubject: "Seu código do Plantonista",
      mailText:
        "Seu código para criar uma nova senha é:\n\n{{code}}\n\nEle vale uma vez, por {{minutes}} minutos. Se não foi você quem pediu, ignore esta mensagem: sua senha continua a mesma.",
    },
    password: {
      title: "Alterar senha",
      subtitle: "Sua conta será desconectada dos outros aparelhos.",
      current: "Senha atual",
      new: "Nova senha",
      hint: "Pelo menos 8 caracteres.",
    },
    deletion: {
      title: "Excluir conta",
      subtitle: "Não é possível desfazer.",
      blocked: "Ainda não é possível excluir",
      blockedUntil: "Você poderá excluir depois de {{blockedUntil, moment}}",
      resolve: {
        no_show_open: "Convidar outro gestor",
        checked_in_now: "Abrir Meus plantões",
        organisation_owes: "Abrir Pagamentos",
        organisation_unsettled: "Abrir o painel",
      },
      whatHappens: "O que vai acontecer",
      signedOut: "Você sai de todos os aparelhos. Pode criar outra conta com este e-mail, sem o histórico.",
      erased: "Seu nome, telefone, e-mail e comentários são apagados. Os outros veem “Conta excluída”.",
      erasedName: "Seu nome, telefone e e-mail são apagados. Os outros veem “Conta excluída”.",
      erasedProfessional: "Seus documentos, o local da sua casa e as posições de check-in são apagados.",
      allocations_one: "Seu plantão confirmado é cancelado, e a instituição é avisada.",
      allocations_other: "Seus {{count}} plantões confirmados são cancelados, e as instituições são avisadas.",
      applications_one: "Sua candidatura é retirada.",
      applications_other: "Suas {{count}} candidaturas são retiradas.",
      owed: "Você ainda tem {{owedCents, money}} a receber, contando as horas ainda não aprovadas. O que for aprovado vai para a sua chave Pix atual, e quem paga vê seu nome até lá.",
      evidence: "O que você escreveu em um caso ainda aberto fica, sem o seu nome, até a decisão.",
      records:
        "Os comprovantes de pagamento são guardados, como manda a lei. Depois de pago, só os revisores veem quem recebeu.",
      suspension: "Seu CPF fica guardado de forma codificada, porque a conta está suspensa.",
      organisationStays: "A instituição e os plantões dela continuam com os outros gestores.",
      organisationCloses:
        "Como não há outro gestor, a instituição é encerrada. Os comprovantes de pagamento são guardados.",
      shifts_one: "O plantão publicado é cancelado, e os profissionais são avisados.",
      shifts_other: "Os {{count}} plantões publicados são cancelados, e os profissionais são avisados.",
      password: "Sua senha",
      confirm: "Excluir minha conta",
    },
  },
  refusals: {
    email_taken: "Este e-mail já tem uma conta. Entre com ele.",
    wrong_sign_in: "E-mail ou senha incorretos.",
    wrong_password: "Esta não é a sua senha.",
    reset_code_invalid: "Este código está errado, já foi usado ou venceu. Confira ou peça outro.",
    too_many_codes: "Vários códigos acabaram de ser pedidos. Use um deles ou tente de novo em {{minutes, duration}}.",
    already_done: "Isso já foi feito. Atualize para ver como ficou.",
    checked_in_now: "Você está em um plantão. Faça o check-out primeiro.",
    organisation_owes:
      "Não há outro gestor, e a instituição ainda deve {{owedCents, money}}. Aprove e pague primeiro, ou convide outro gestor.",
    organisation_unsettled:
      "Não há outro gestor, e alguém está em plantão ou aguarda uma decisão. Resolva isso primeiro, ou convide outro gestor.",
    no_show_open:
      "Não há outro gestor, e alguém que aparece como ausente pode ter trabalhado sem sinal. Essa pessoa tem 7 dias para avisar. Aguarde o prazo ou convide outro gestor.",
    payments_held:
      "Os pagamentos estão pausados enquanto os registros são conferidos com o banco, após a restauração de um backup. Nenhum valor devido se perde.",
    paid_before_approval:
      "A linha {{id}} foi paga, mas aqui não há nada aprovado para ela. Peça ao gestor que aprove de novo e repita.",
    reference_recorded: "A referência {{reference}} já está registrada em outro pagamento.",
    server_busy: "Há muitos arquivos sendo processados agora. Tente de novo em instantes.",
    upload_stalled: "O arquivo parou de chegar. Confira sua conexão e envie de novo.",
    too_many_attempts: "Muitas tentativas erradas. Tente de novo em {{minutes, duration}}.",
  },
  notices: {},
} satisfies Translation<typeof english>;
