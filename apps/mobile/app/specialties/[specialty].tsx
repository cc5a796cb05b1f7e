export { SpecialtyScreen as default } from '../../features/library/SpecialtyScreen';
