import { catalogue } from "@/shared/locales/catalogue";
import signedIn from "@/shared/locales/en-signed-in";
import signedOut from "@/shared/locales/en-signed-out";

export default catalogue({ ...signedOut, ...signedIn });
