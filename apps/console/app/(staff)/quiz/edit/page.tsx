export { QuizEditorPage as default } from '../../../../features/quiz/QuizEditorPage';
