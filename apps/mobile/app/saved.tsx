export { SavedPlacesScreen as default } from '../features/facilities/SavedPlacesScreen';
