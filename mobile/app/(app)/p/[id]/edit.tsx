export { EditPatientScreen as default } from "@/components/patients/edit-patient-screen";
