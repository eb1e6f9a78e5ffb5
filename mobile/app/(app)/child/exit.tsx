export { ExitScreen as default } from "@/components/child/exit-screen";
