import type english from "@/shared/locales/en/bank";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {
    bank_code_format: "Informe o número do banco, de até três dígitos, como 001 ou 341.",
    branch_format: "Informe até quatro números, com hífen antes do dígito, se houver: 1234 ou 1234-5.",
    account_format: "Informe a conta com hífen antes do dígito, como 12345-6.",
    agreement_format: "O código do convênio tem até 20 letras e números.",
    bank_details_needed: "Informe os dados bancários da instituição antes de gerar uma remessa.",
    bank_file_payout_taken: "Um destes pagamentos não está mais a pagar, e a remessa não foi gerada. Escolha de novo.",
    bank_file_was_sent: "O banco já respondeu a esta remessa, e ela não pode ser anulada. Envie o próximo retorno.",
    bank_file_voided: "Esta remessa foi anulada e não deve ser enviada. Gere uma nova.",
    bank_file_outdated: "Um pagamento desta remessa já foi feito por outra. Enviá-la pagaria em dobro.",
    bank_file_names_deleted: "Uma pessoa desta remessa excluiu a conta, e o arquivo não está mais disponível.",
    return_empty: "O arquivo está vazio: não há nada na linha {{line}}. Baixe-o de novo no banco.",
    return_not_cnab:
      "A linha {{line}} não é o cabeçalho de um retorno CNAB 240. Peça ao banco o retorno de pagamentos nesse formato.",
    return_is_remittance:
      "A linha {{line}} indica que este arquivo é uma remessa, a que vai para o banco. Envie o retorno que o banco devolve.",
    return_for_another: "A linha {{line}} indica que este retorno é de outra instituição, de CNPJ {{cnpj}}.",
    return_cut_short: "O arquivo está cortado na linha {{line}}. Baixe-o de novo no banco.",
    return_lines_missing:
      "A linha {{line}} conta {{declared}} linhas, mas o arquivo tem {{found}}. Baixe-o de novo no banco.",
    return_after_end: "A linha {{line}} vem depois do fim do retorno. Envie um arquivo por vez, como veio do banco.",
    return_line_too_long: "A linha {{line}} tem {{length}} caracteres, e não 240. Envie o arquivo como veio do banco.",
    return_line_unreadable: "A linha {{line}} não é um registro CNAB 240. Envie o arquivo como veio do banco.",
    return_bad_amount: "Não foi possível ler o valor da linha {{line}}. Envie o arquivo como veio do banco.",
    return_bad_codes: "Não foi possível ler as ocorrências da linha {{line}}. Envie o arquivo como veio do banco.",
  },
  notices: {},
} satisfies Translation<typeof english>;
