import type { RegionRepository } from '@/services/RegionRepository';
import type { CountryCode, Gazetteer, Region } from '@/types/region';

// Metro bundles each literal `require` path, evaluates it on the first call and caches it.
// Unlike `import`, it also keeps the compiler from inferring types for megabytes of JSON.
const REGION_LOADERS: Record<CountryCode, () => Region[]> = {
  AR: () => require('@/assets/regions/ar.json'),
  AU: () => require('@/assets/regions/au.json'),
  BO: () => require('@/assets/regions/bo.json'),
  BR: () => require('@/assets/regions/br.json'),
  CL: () => require('@/assets/regions/cl.json'),
  CO: () => require('@/assets/regions/co.json'),
  CR: () => require('@/assets/regions/cr.json'),
  CU: () => require('@/assets/regions/cu.json'),
  DO: () => require('@/assets/regions/do.json'),
  EC: () => require('@/assets/regions/ec.json'),
  GT: () => require('@/assets/regions/gt.json'),
  HN: () => require('@/assets/regions/hn.json'),
  MX: () => require('@/assets/regions/mx.json'),
  NI: () => require('@/assets/regions/ni.json'),
  PA: () => require('@/assets/regions/pa.json'),
  PE: () => require('@/assets/regions/pe.json'),
  PY: () => require('@/assets/regions/py.json'),
  SV: () => require('@/assets/regions/sv.json'),
  US: () => require('@/assets/regions/us.json'),
  UY: () => require('@/assets/regions/uy.json'),
  VE: () => require('@/assets/regions/ve.json'),
};

const GAZETTEER_LOADERS: Record<CountryCode, () => Gazetteer> = {
  AR: () => require('@/assets/regions/gazetteers/ar.json'),
  AU: () => require('@/assets/regions/gazetteers/au.json'),
  BO: () => require('@/assets/regions/gazetteers/bo.json'),
  BR: () => require('@/assets/regions/gazetteers/br.json'),
  CL: () => require('@/assets/regions/gazetteers/cl.json'),
  CO: () => require('@/assets/regions/gazetteers/co.json'),
  CR: () => require('@/assets/regions/gazetteers/cr.json'),
  CU: () => require('@/assets/regions/gazetteers/cu.json'),
  DO: () => require('@/assets/regions/gazetteers/do.json'),
  EC: () => require('@/assets/regions/gazetteers/ec.json'),
  GT: () => require('@/assets/regions/gazetteers/gt.json'),
  HN: () => require('@/assets/regions/gazetteers/hn.json'),
  MX: () => require('@/assets/regions/gazetteers/mx.json'),
  NI: () => require('@/assets/regions/gazetteers/ni.json'),
  PA: () => require('@/assets/regions/gazetteers/pa.json'),
  PE: () => require('@/assets/regions/gazetteers/pe.json'),
  PY: () => require('@/assets/regions/gazetteers/py.json'),
  SV: () => require('@/assets/regions/gazetteers/sv.json'),
  US: () => require('@/assets/regions/gazetteers/us.json'),
  UY: () => require('@/assets/regions/gazetteers/uy.json'),
  VE: () => require('@/assets/regions/gazetteers/ve.json'),
};

/** The asset is generated and read-only, so it is not validated at run time. */
export function createRegionRepository(): RegionRepository {
  return {
    listCountries: async () => require('@/assets/regions/index.json'),
    listRegions: async (countryCode) => REGION_LOADERS[countryCode](),
    getGazetteer: async (countryCode) => GAZETTEER_LOADERS[countryCode](),
  };
}
