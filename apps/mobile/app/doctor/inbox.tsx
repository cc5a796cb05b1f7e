export { InboxScreen as default } from '../../features/doctor-inbox/InboxScreen';
