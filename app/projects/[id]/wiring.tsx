export { WiringScreen as default } from '@/components/wiring/WiringScreen';
