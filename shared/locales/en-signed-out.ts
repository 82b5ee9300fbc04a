import accounts from "@/shared/locales/en/accounts";
import common from "@/shared/locales/en/common";
import demo from "@/shared/locales/en/demo";
import typed from "@/shared/locales/en/typed";
import ui from "@/shared/locales/en/ui";
import welcome from "@/shared/locales/en/welcome";

/** The subjects that the sign-in screen needs. A browser downloads these first. */
export default { accounts, common, demo, typed, ui, welcome };
