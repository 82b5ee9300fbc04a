export { BackgroundWork as SignedInWork } from "@/components/shell/background-work";
