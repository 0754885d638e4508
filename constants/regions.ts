/** Nearer the poles, winter peak sun hours approach zero. */
export const MAX_LATITUDE_DEG = 60;
/** A point further than this from every town and land point of a country is outside that country. */
export const MAX_CLIMATE_DISTANCE_KM = 150;
export const MILLIDEGREES_PER_DEGREE = 1000;
/** The longest query that the region search reads. Map links reach several hundred characters. */
export const MAX_REGION_QUERY_LENGTH = 2000;
export const KM_PER_MILE = 1.609344;
