export { PatientListScreen as default } from "@/components/patients/patient-list-screen";
