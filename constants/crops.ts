/**
 * Mid-season crop coefficients from FAO-56, table 12. Where the table has several rows for a crop, the comment
 * names the one used. Orchards are mature and without ground cover.
 */
export const CROP_KC = {
  alfalfa: 0.95, // hay, averaged over cuttings
  almond: 0.9,
  apple: 0.95,
  asparagus: 0.95,
  avocado: 0.85,
  banana: 1.2, // second year
  barley: 1.15,
  bean: 1.15, // dry
  berry: 1.05,
  cabbage: 1.05,
  cacao: 1.05,
  carrot: 1.05,
  cassava: 1.1, // second year
  citrus: 0.65, // 70% canopy
  coffee: 0.95, // bare ground
  cotton: 1.17,
  cucumber: 1,
  garlic: 1,
  lettuce: 1,
  maize: 1.2, // grain
  mango: 0.85, // not in the table: the middle of 0.65 to 1.05 in Carr (2014)
  melon: 1.05, // sweet melons
  olive: 0.7,
  onion: 1.05, // dry
  palm: 1,
  pasture: 0.9, // rotated grazing
  peach: 0.9,
  peanut: 1.15,
  pepper: 1.05,
  pineapple: 0.3, // bare soil
  potato: 1.15,
  rice: 1.2,
  sorghum: 1.05, // grain
  soybean: 1.15,
  squash: 1, // pumpkin and winter squash
  strawberry: 0.85,
  sugarcane: 1.25,
  sunflower: 1.1,
  tableGrape: 0.85,
  tomato: 1.15,
  walnut: 1.1,
  watermelon: 1,
  wheat: 1.15,
  wineGrape: 0.7,
  other: null, // typed by the user
} as const;

export type CropType = keyof typeof CROP_KC;

export const CROP_TYPES = Object.keys(CROP_KC) as CropType[];

export const NAMED_CROP_TYPES = CROP_TYPES.filter((cropType) => cropType !== 'other');
