export { AnswerScreen as default } from '../../../features/doctor-inbox/AnswerScreen';
