export { DoctorApplicationScreen as default } from '../../features/doctor-application/DoctorApplicationScreen';
