export { TreatmentListScreen as default } from '@/features/treatments/TreatmentListScreen';
