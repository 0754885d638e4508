export { DataSourcesScreen as default } from '@/components/settings/DataSourcesScreen';
