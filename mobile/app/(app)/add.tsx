export { AddPatientScreen as default } from "@/components/patients/add-patient-screen";
