const en = {
  site: {
    title: 'Site',
    name: 'Project name',
    namePlaceholder: 'For example, North well',
    country: 'Country',
    countryPlaceholder: 'Choose a country',
    region: 'Region (nearest town)',
    chartSubtitle: 'Hours of full sun a day, 20-year average',
    chartPlaceholder: 'Choose a town to see how much sun it gets in each month.',
    lowestMonth: 'Lowest: %{month}',
    useUsUnits: 'Use feet and gallons',
    usUnitsNotice: 'Now in feet and gallons. You can change this in Settings.',
  },
  location: {
    north: 'N',
    south: 'S',
    east: 'E',
    west: 'W',
    fromTown: '%{distance} from %{town}',
    atTown: 'at %{town}',
  },
  region: {
    title: 'Region in %{country}',
    division: 'State or province',
    allDivisions: 'Whole country',
    search: 'Search for a town',
    help: 'Type the nearest town, or paste the well’s coordinates.',
    searchCountry: 'Search the whole country',
    noMatch: {
      title: 'No matching town',
      message:
        'Try a larger town nearby, written like “%{town}”, or the well’s coordinates, like “%{coordinates}”.',
    },
    queryTooLong: {
      title: 'That text is too long',
      message: 'Enter only the town, the coordinates or the map link.',
    },
    invalidCoordinates: {
      title: 'Check the coordinates',
      message:
        'Enter both latitude and longitude, and nothing else, like “%{coordinates}”. Minutes and seconds must be under 60. UTM does not work.',
    },
    coordinatesOutOfRange: {
      title: 'Coordinates out of range',
      message: 'Latitude goes up to 90 and longitude up to 180, like “%{coordinates}”.',
    },
    linkWithoutCoordinates: {
      title: 'This link has no coordinates',
      message: 'Open it in your map app, press and hold on the well, and copy the coordinates that appear.',
    },
    outsideCountry: {
      title: 'This point is outside the country',
      message:
        'Check the numbers and their signs. If the well is not in the country you chose (%{country}), go back and change it.',
    },
    latitudeLimit: { title: 'Alaska north of 60° is not covered', message: 'It gets too little winter sun.' },
    ambiguousSigns: {
      title: 'More than one point fits',
      message: 'The numbers do not say north or south. Choose the point where the well is.',
    },
    swappedAxes: {
      title: 'Longitude came first',
      message:
        'The point is only in this country with the two numbers swapped. Check it before you choose it.',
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
    chartSubtitle: 'Horas de sol pleno al día, promedio de 20 años',
    chartPlaceholder: 'Elija una localidad para ver cuánto sol recibe cada mes.',
    lowestMonth: 'Mínimo: %{month}',
    useUsUnits: 'Usar pies y galones',
    usUnitsNotice: 'Ahora en pies y galones. Puede cambiarlo en Ajustes.',
  },
  location: {
    north: 'N',
    south: 'S',
    east: 'E',
    west: 'O',
    fromTown: 'a %{distance} de %{town}',
    atTown: 'junto a %{town}',
  },
  region: {
    title: 'Región en %{country}',
    division: 'Estado, provincia o departamento',
    allDivisions: 'Todo el país',
    search: 'Buscar una localidad',
    help: 'Escriba la localidad más cercana o pegue las coordenadas del pozo.',
    searchCountry: 'Buscar en todo el país',
    noMatch: {
      title: 'Ninguna localidad coincide',
      message:
        'Pruebe con una localidad cercana más grande, escrita como “%{town}”, o con las coordenadas del pozo, como “%{coordinates}”.',
    },
    queryTooLong: {
      title: 'El texto es demasiado largo',
      message: 'Escriba solo la localidad, las coordenadas o el enlace del mapa.',
    },
    invalidCoordinates: {
      title: 'Revise las coordenadas',
      message:
        'Escriba la latitud y la longitud, sin nada más, como “%{coordinates}”. Los minutos y segundos deben ser menores que 60. No se acepta UTM.',
    },
    coordinatesOutOfRange: {
      title: 'Coordenadas fuera de rango',
      message: 'La latitud llega hasta 90 y la longitud hasta 180, como “%{coordinates}”.',
    },
    linkWithoutCoordinates: {
      title: 'Este enlace no tiene coordenadas',
      message:
        'Ábralo en su app de mapas, mantenga presionado el punto del pozo y copie las coordenadas que aparecen.',
    },
    outsideCountry: {
      title: 'Este punto está fuera del país',
      message:
        'Revise los números y sus signos. Si el pozo no está en el país elegido (%{country}), regrese y cámbielo.',
    },
    latitudeLimit: {
      title: 'Alaska al norte de los 60° no está incluida',
      message: 'Recibe muy poco sol en invierno.',
    },
    ambiguousSigns: {
      title: 'Coincide más de un punto',
      message: 'Los números no indican norte ni sur. Elija el punto donde está el pozo.',
    },
    swappedAxes: {
      title: 'La longitud venía primero',
      message: 'El punto solo queda en este país al invertir los dos números. Revíselo antes de elegirlo.',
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
    chartSubtitle: 'Horas de sol forte por dia, média de 20 anos',
    chartPlaceholder: 'Escolha uma cidade para ver quanto sol ela recebe em cada mês.',
    lowestMonth: 'Mínimo: %{month}',
    useUsUnits: 'Usar pés e galões',
    usUnitsNotice: 'Agora em pés e galões. Você pode mudar isso em Ajustes.',
  },
  location: {
    north: 'N',
    south: 'S',
    east: 'L',
    west: 'O',
    fromTown: 'a %{distance} de %{town}',
    atTown: 'junto a %{town}',
  },
  region: {
    title: 'Região: %{country}',
    division: 'Estado ou província',
    allDivisions: 'Todo o país',
    search: 'Buscar uma cidade',
    help: 'Digite a cidade mais próxima ou cole as coordenadas do poço.',
    searchCountry: 'Buscar em todo o país',
    noMatch: {
      title: 'Nenhuma cidade encontrada',
      message:
        'Tente uma cidade vizinha maior, escrita como “%{town}”, ou as coordenadas do poço, como “%{coordinates}”.',
    },
    queryTooLong: {
      title: 'O texto é longo demais',
      message: 'Digite só a cidade, as coordenadas ou o link do mapa.',
    },
    invalidCoordinates: {
      title: 'Confira as coordenadas',
      message:
        'Digite a latitude e a longitude, sem mais nada, como “%{coordinates}”. Minutos e segundos devem ser menores que 60. UTM não é aceito.',
    },
    coordinatesOutOfRange: {
      title: 'Coordenadas fora do limite',
      message: 'A latitude vai até 90 e a longitude até 180, como “%{coordinates}”.',
    },
    linkWithoutCoordinates: {
      title: 'Este link não tem coordenadas',
      message: 'Abra-o no app de mapas, toque e segure sobre o poço e copie as coordenadas que aparecem.',
    },
    outsideCountry: {
      title: 'Este ponto fica fora do país',
      message:
        'Confira os números e os sinais. Se o poço não fica no país escolhido (%{country}), volte e troque o país.',
    },
    latitudeLimit: {
      title: 'O Alasca ao norte de 60° não está incluído',
      message: 'Recebe pouco sol no inverno.',
    },
    ambiguousSigns: {
      title: 'Há mais de um ponto possível',
      message: 'Os números não indicam norte nem sul. Escolha o ponto onde fica o poço.',
    },
    swappedAxes: {
      title: 'A longitude veio primeiro',
      message: 'O ponto só fica neste país com os dois números invertidos. Confira antes de escolher.',
    },
  },
};

export const siteMessages = { en, es, pt };
