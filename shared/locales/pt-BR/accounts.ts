import type english from "@/shared/locales/en/accounts";
import type { Translation } from "@/shared/locales/translation";

export default {
  texts: {},
  refusals: {
    email_taken: "Este e-mail já tem uma conta. Entre com ele.",
    wrong_sign_in: "E-mail ou senha incorretos.",
    wrong_password: "Esta não é a sua senha.",
    too_many_attempts: "Muitas tentativas erradas. Tente de novo em {{minutes, duration}}.",
  },
  notices: {},
} satisfies Translation<typeof english>;
