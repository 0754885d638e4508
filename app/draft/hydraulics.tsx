export { HydraulicsScreen as default } from '@/components/hydraulics/HydraulicsScreen';
