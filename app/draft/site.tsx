export { SiteScreen as default } from '@/components/site/SiteScreen';
