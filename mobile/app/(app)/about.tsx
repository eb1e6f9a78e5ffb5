export { AboutScreen as default } from "@/components/questionnaire/about-screen";
