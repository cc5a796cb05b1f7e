export { QuizPage as default } from '../../../features/quiz/QuizPage';
