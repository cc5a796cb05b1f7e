export { DeletionsPage as default } from '../../../features/people/DeletionsPage';
