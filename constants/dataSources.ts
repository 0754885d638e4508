/** The sources that Settings and the report credit. Their texts are under `dataSources` in the translations. */
export const DATA_SOURCES = ['power', 'fao', 'geoNames', 'pipes'] as const;
