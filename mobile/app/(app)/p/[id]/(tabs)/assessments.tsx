export { AssessmentsScreen as default } from "@/components/assessments/assessments-screen";
