export { UnsentScreen as default } from "@/components/settings/unsent-screen";
