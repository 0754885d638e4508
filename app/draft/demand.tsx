export { DemandScreen as default } from '@/components/demand/DemandScreen';
