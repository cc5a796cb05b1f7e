export { QuestionDetailScreen as default } from '../../features/questions/QuestionDetailScreen';
