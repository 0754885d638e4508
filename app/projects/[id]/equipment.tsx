export { EquipmentScreen as default } from '@/components/equipment/EquipmentScreen';
