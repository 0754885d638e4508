const en = {
  dataSources: {
    title: 'Data sources',
    introduction: 'All of this data is inside the app, so it works with no signal.',
    power: {
      name: 'NASA POWER',
      subject: 'Sun and weather',
      credit: 'Monthly averages for 2001 to 2020, from the NASA Langley Research Center POWER project.',
    },
    fao: {
      name: 'FAO-56',
      subject: 'Crop water use',
      credit: 'Evapotranspiration method and crop factors from FAO Irrigation and Drainage Paper 56.',
    },
    geoNames: {
      name: 'GeoNames, Natural Earth',
      subject: 'Towns and borders',
      credit: 'Towns adapted from GeoNames (CC BY 4.0). Borders from Natural Earth.',
    },
    pipes: {
      name: 'Pipe standards',
      subject: 'Diameters and pressure ratings',
      credit:
        'ASTM D1785, ASTM D2239, ASME B36.10M, ISO 1452, ISO 4427, AS/NZS 4130 and NBR 5648. Check the rating printed on the pipe you buy.',
    },
  },
};

const es: typeof en = {
  dataSources: {
    title: 'Fuentes de datos',
    introduction: 'Todos estos datos vienen dentro de la app, por eso funciona sin señal.',
    power: {
      name: 'NASA POWER',
      subject: 'Sol y clima',
      credit: 'Promedios mensuales de 2001 a 2020, del proyecto POWER del NASA Langley Research Center.',
    },
    fao: {
      name: 'FAO-56',
      subject: 'Consumo de agua de los cultivos',
      credit: 'Método de evapotranspiración y coeficientes de cultivo del Estudio FAO Riego y Drenaje 56.',
    },
    geoNames: {
      name: 'GeoNames, Natural Earth',
      subject: 'Localidades y fronteras',
      credit: 'Localidades adaptadas de GeoNames (CC BY 4.0). Fronteras de Natural Earth.',
    },
    pipes: {
      name: 'Normas de tubería',
      subject: 'Diámetros y presiones nominales',
      credit:
        'ASTM D1785, ASTM D2239, ASME B36.10M, ISO 1452, ISO 4427, AS/NZS 4130 y NBR 5648. Revise la presión impresa en el tubo que compre.',
    },
  },
};

const pt: typeof en = {
  dataSources: {
    title: 'Fontes de dados',
    introduction: 'Todos estes dados vêm dentro do app, por isso ele funciona sem sinal.',
    power: {
      name: 'NASA POWER',
      subject: 'Sol e clima',
      credit: 'Médias mensais de 2001 a 2020, do projeto POWER do NASA Langley Research Center.',
    },
    fao: {
      name: 'FAO-56',
      subject: 'Consumo de água das culturas',
      credit:
        'Método de evapotranspiração e coeficientes de cultura do Boletim FAO 56 de Irrigação e Drenagem.',
    },
    geoNames: {
      name: 'GeoNames, Natural Earth',
      subject: 'Cidades e fronteiras',
      credit: 'Cidades adaptadas do GeoNames (CC BY 4.0). Fronteiras do Natural Earth.',
    },
    pipes: {
      name: 'Normas de tubos',
      subject: 'Diâmetros e pressões nominais',
      credit:
        'ASTM D1785, ASTM D2239, ASME B36.10M, ISO 1452, ISO 4427, AS/NZS 4130 e NBR 5648. Confira a pressão impressa no tubo que comprar.',
    },
  },
};

export const dataSourcesMessages = { en, es, pt };
