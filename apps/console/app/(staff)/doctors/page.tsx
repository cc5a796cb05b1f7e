export { DoctorsPage as default } from '../../../features/doctors/DoctorsPage';
