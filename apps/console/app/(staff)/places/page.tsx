export { PlacesPage as default } from '../../../features/places/PlacesPage';
