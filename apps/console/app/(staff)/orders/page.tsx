export { OrdersPage as default } from '../../../features/gifts/OrdersPage';
