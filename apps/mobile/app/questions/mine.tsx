export { MyQuestionsScreen as default } from '../../features/questions/MyQuestionsScreen';
