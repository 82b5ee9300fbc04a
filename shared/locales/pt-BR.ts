import { catalogue } from "@/shared/locales/catalogue";
import signedIn from "@/shared/locales/pt-BR-signed-in";
import signedOut from "@/shared/locales/pt-BR-signed-out";

export default catalogue({ ...signedOut, ...signedIn });
