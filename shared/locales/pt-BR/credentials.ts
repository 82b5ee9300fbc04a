import type english from "@/shared/locales/en/credentials";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {
    badge: {
      checkedOn: "conferido em {{checkedOn, date}}",
      identity: "Identidade conferida",
      unverified: "Não verificado",
      otherState: "Registro em {{councilUf}}, unidade em {{siteUf}}",
    },
    category: {
      ENF: "Enfermeiro(a)",
      TE: "Técnico(a) de enfermagem",
      AE: "Auxiliar de enfermagem",
      OBST: "Obstetriz",
      F: "Fisioterapeuta",
      TO: "Terapeuta ocupacional",
    },
    subject: {
      COREN: "registro no COREN",
      CRM: "registro no CRM",
      OTHER: "registro no conselho",
      NONE: "documento de identidade",
    },
  },
  refusals: {
    profile_exists: "Você já tem um perfil. Altere-o em Perfil.",
    category_needed: "Escolha sua categoria ou digite-a depois do número, como em 123456-ENF.",
    category_differs: "O número termina em {{stamped}}, mas você escolheu {{chosen}}. Corrija um dos dois.",
    category_other_council: "Esta categoria é de outro conselho. Corrija um dos dois.",
    file_empty: "Este arquivo está vazio. Salve-o ou baixe-o de novo.",
    file_type: "Apesar do nome, este arquivo não é PDF nem foto. Envie um PDF, JPEG ou PNG.",
    file_heic: "Esta foto está no formato HEIC. Envie pelo aplicativo do celular ou salve como JPEG.",
    file_damaged: "Este arquivo está danificado ou incompleto. Baixe-o de novo ou tire outra foto.",
    file_locked: "Este PDF pede senha. Salve uma cópia sem senha ou envie uma foto.",
    file_too_many_pages: "Este PDF tem {{pages}} páginas. Envie só o documento, em até {{maximum}}.",
    picture_too_big: "Esta imagem mede {{width}} × {{height}} pixels, o que é grande demais. Envie uma menor.",
    page_unreadable: "Não foi possível exibir esta página. O arquivo pode estar danificado.",
    cnpj_registered_since: "Outra instituição cadastrou este CNPJ depois da suspensão.",
    too_many_credentials: "Uma conta pode ter até {{maximum}} registros. Corrija ou reenvie um dos seus.",
    professional_suspended: "Esta conta está suspensa. Antes, um revisor precisa reativá-la.",
    not_suspended: "Esta conta não está suspensa.",
    nothing_to_recheck: "Este profissional não tem registro aprovado para conferir de novo.",
    already_suspended: "Esta suspensão já foi feita.",
    credential_decided: "Este registro já foi decidido.",
    credential_changed: "Este caso mudou depois que você o abriu. Leia de novo antes de decidir.",
    check_name_differs: "Para aprovar, o nome precisa conferir. Se não confere, recuse o registro.",
    check_not_regular: "Para aprovar, a situação precisa ser regular. Se for outra, recuse o registro.",
    check_category_differs: "O conselho mostra uma categoria diferente da enviada. Recuse o registro.",
    specialty_not_grantable: "$t(common.specialty.{{specialty}}) exige outro conselho ou outra categoria.",
    valid_until_range: "Escolha uma data entre hoje e daqui a {{years}} anos.",
    cpf_approved_elsewhere: "Este CPF já está aprovado em outra conta.",
    registration_approved_elsewhere: "Este registro já está aprovado em outra conta.",
  },
  notices: {
    credential_approved: {
      title: "Registro aprovado",
      body: "Um revisor conferiu seu $t(credentials.subject.{{councilType}}). Você pode se candidatar a plantões até {{validUntil, date}}.",
    },
    credential_rejected: {
      title: "Registro recusado",
      body: "Seu $t(credentials.subject.{{councilType}}) não foi aprovado. Leia o motivo e envie de novo.",
    },
    credential_expiring: {
      title: "Hora de renovar",
      body: "A conferência do seu $t(credentials.subject.{{councilType}}) vale até {{validUntil, date}}. Renove para continuar se candidatando.",
    },
    credential_expired: {
      title: "Registro vencido",
      body: "A conferência do seu $t(credentials.subject.{{councilType}}) venceu. Renove para voltar a se candidatar. O que você tem a receber não muda.",
    },
    credential_recheck: {
      title: "Registro em nova análise",
      body: "Um revisor vai conferir de novo seu $t(credentials.subject.{{councilType}}). Você volta a se candidatar assim que for aprovado.",
    },
    account_suspended: {
      title: "Conta suspensa",
      body: "Você não pode se candidatar a plantões. Leia o motivo em Registros. O que você tem a receber não muda.",
    },
    account_reinstated: { title: "Conta reativada", body: "Sua suspensão terminou." },
    allocation_uncovered: {
      title: "Um profissional confirmado deixou de estar verificado",
      body: "Nenhum registro válido cobre a pessoa confirmada em {{site}} para {{startsAt, moment}}. Você pode liberá-la.",
    },
    organisation_suspended: {
      title: "Instituição suspensa",
      body: "Um revisor suspendeu sua instituição e cancelou os plantões futuros. As horas já trabalhadas continuam devidas.",
    },
  },
} satisfies Translation<typeof english>;
