export { LeafletScreen as default } from '../../features/leaflets/LeafletScreen';
