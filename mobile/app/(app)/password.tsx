export { SetPasswordScreen as default } from "@/components/settings/set-password-screen";
