export { QuestionsPage as default } from '../../../features/moderation/QuestionsPage';
