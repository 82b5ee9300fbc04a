import accounts from "@/shared/locales/pt-BR/accounts";
import common from "@/shared/locales/pt-BR/common";
import demo from "@/shared/locales/pt-BR/demo";
import typed from "@/shared/locales/pt-BR/typed";
import ui from "@/shared/locales/pt-BR/ui";
import welcome from "@/shared/locales/pt-BR/welcome";

/** The subjects that the sign-in screen needs. A browser downloads these first. */
export default { accounts, common, demo, typed, ui, welcome };
