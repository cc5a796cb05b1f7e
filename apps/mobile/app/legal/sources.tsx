export { DataSourcesScreen as default } from '../../features/legal/DataSourcesScreen';
