export { DiseaseScreen as default } from '../../features/library/DiseaseScreen';
