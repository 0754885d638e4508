const en = {
  site: {
    title: 'Site',
    name: 'Project name',
    namePlaceholder: 'For example, North well',
    country: 'Country',
    countryPlaceholder: 'Choose a country',
    region: 'Region (nearest town)',
    chartSubtitle: 'Per day, 20-year average',
    chartPlaceholder: 'Choose a town to see how much sun it gets in each month.',
    lowestMonth: 'Lowest: %{month}',
  },
  region: {
    latitudeLimit: 'Alaska north of 60° is not covered: it gets too little winter sun.',
    title: 'Region in %{country}',
    division: 'State or province',
    allDivisions: 'Whole country',
    search: 'Search for a town',
    help: 'Pick the town nearest to the well, at a similar altitude.',
    searchCountry: 'Search the whole country',
    noMatch: {
      title: 'No matching town',
      message: 'Try a larger town nearby, or the name of the state. Nearby towns get much the same sun.',
    },
  },
};

const es: typeof en = {
  site: {
    title: 'Sitio',
    name: 'Nombre del proyecto',
    namePlaceholder: 'Por ejemplo, Pozo norte',
    country: 'País',
    countryPlaceholder: 'Elija un país',
    region: 'Región (localidad más cercana)',
    chartSubtitle: 'Por día, promedio de 20 años',
    chartPlaceholder: 'Elija una localidad para ver su sol a lo largo del año.',
    lowestMonth: 'Mínimo: %{month}',
  },
  region: {
    latitudeLimit: 'Alaska al norte de los 60° no está incluida: recibe muy poco sol en invierno.',
    title: 'Región en %{country}',
    division: 'Estado, provincia o departamento',
    allDivisions: 'Todo el país',
    search: 'Buscar una localidad',
    help: 'Elija la localidad más cercana al pozo, a una altitud parecida.',
    searchCountry: 'Buscar en todo el país',
    noMatch: {
      title: 'Ninguna localidad coincide',
      message:
        'Pruebe con una localidad cercana más grande o con el nombre del estado o la provincia. El sol es muy parecido.',
    },
  },
};

const pt: typeof en = {
  site: {
    title: 'Local',
    name: 'Nome do projeto',
    namePlaceholder: 'Por exemplo, Poço norte',
    country: 'País',
    countryPlaceholder: 'Escolha um país',
    region: 'Região (cidade mais próxima)',
    chartSubtitle: 'Por dia, média de 20 anos',
    chartPlaceholder: 'Escolha uma cidade para ver o sol ao longo do ano.',
    lowestMonth: 'Mínimo: %{month}',
  },
  region: {
    latitudeLimit: 'O Alasca ao norte de 60° não está incluído: recebe pouco sol no inverno.',
    title: 'Região: %{country}',
    division: 'Estado ou província',
    allDivisions: 'Todo o país',
    search: 'Buscar uma cidade',
    help: 'Escolha a cidade mais próxima do poço, com altitude parecida.',
    searchCountry: 'Buscar em todo o país',
    noMatch: {
      title: 'Nenhuma cidade encontrada',
      message: 'Tente uma cidade vizinha maior ou o nome do estado. Cidades vizinhas têm quase o mesmo sol.',
    },
  },
};

export const siteMessages = { en, es, pt };
