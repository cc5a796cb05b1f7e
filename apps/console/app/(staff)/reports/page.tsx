export { ReportsPage as default } from '../../../features/reports/ReportsPage';
