import { checkForNews } from "@/lib/background/check";
import { stayAvailable } from "@/lib/background/service";
import { notifier } from "@/lib/device/notifier";
import { scheduler } from "@/lib/device/scheduler";

scheduler?.define(checkForNews);
notifier.service?.define(stayAvailable);
