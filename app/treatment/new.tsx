export { NewTreatmentScreen as default } from '@/features/treatments/TreatmentFormScreens';
