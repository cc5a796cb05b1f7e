export { ScreeningsScreen as default } from '../features/screenings/ScreeningsScreen';
