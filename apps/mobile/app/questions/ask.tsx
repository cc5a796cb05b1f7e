export { AskScreen as default } from '../../features/questions/AskScreen';
