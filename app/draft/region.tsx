export { RegionScreen as default } from '@/components/region/RegionScreen';
