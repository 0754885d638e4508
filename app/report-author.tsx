export { ReportAuthorScreen as default } from '@/components/settings/ReportAuthorScreen';
