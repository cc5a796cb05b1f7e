export { HistoryScreen as default } from '../../features/medications/HistoryScreen';
