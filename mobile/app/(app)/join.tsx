export { JoinScreen as default } from "@/components/patients/join-screen";
