export { HolidaysPage as default } from '../../../features/holidays/HolidaysPage';
