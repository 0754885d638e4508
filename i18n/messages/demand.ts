const en = {
  demandMethods: { direct: 'Direct', livestock: 'Livestock', crop: 'Crop' },
  animals: {
    dairy: 'Dairy cattle',
    beef: 'Beef cattle',
    pig: 'Pigs',
    poultry: 'Poultry',
    sheepGoat: 'Sheep and goats',
    horse: 'Horses',
    other: 'Other animals',
  },
  irrigationMethods: {
    drip: { name: 'Drip', efficiency: 'Drip efficiency', use: 'Use drip' },
    sprinkler: { name: 'Sprinkler', efficiency: 'Sprinkler efficiency', use: 'Use sprinklers' },
    furrow: { name: 'Furrow', efficiency: 'Furrow efficiency', use: 'Use furrows' },
  },
  demand: {
    title: 'Water demand',
    noEt0: {
      title: 'No evapotranspiration data for this region',
      message: 'For a crop, enter its daily volume under Direct, or choose another town.',
    },
    direct: {
      metric: {
        placeholder: 'Enter cubic metres: one is a thousand litres. The litres will show here.',
        caption: 'litres a day',
      },
      us: { placeholder: 'Enter the US gallons you need in a day.', caption: 'US gallons a day' },
    },
    livestock: {
      animal: 'Kind of animal',
      add: 'Add animal',
      remove: 'Remove: %{animal}',
      empty: 'Add each kind of animal that drinks here. Noria adds up the water.',
      full: 'Limit of %{max} rows reached',
    },
    crop: {
      type: 'Crop type',
      placeholder: 'Choose a crop',
      irrigation: 'Irrigation',
      months: 'Months you irrigate',
      waterUse: 'Water use in %{month}',
      waterUsePlaceholder: 'Choose the crop and enter its area to see how much water it uses.',
      assumptions: 'For a fully grown crop, with no rain counted.',
    },
  },
  fields: {
    directVolumeM3: { label: 'Daily volume', help: 'All the water you use in one day.' },
    headCount: { label: 'Animals', help: 'How many animals of this kind drink here.' },
    litresPerHead: {
      label: 'Each drinks',
      help: 'In hot weather or in milk, animals can drink twice as much. Raise the amount to match.',
    },
    cropKc: {
      label: 'Crop factor (Kc)',
      help: 'The grown crop’s water use compared with grass: 1.2 means 20% more.',
    },
    cropAreaHa: { label: 'Area', help: 'The land that this pump irrigates.' },
  },
};

const es: typeof en = {
  demandMethods: { direct: 'Directo', livestock: 'Ganado', crop: 'Cultivo' },
  animals: {
    dairy: 'Ganado lechero',
    beef: 'Ganado de carne',
    pig: 'Cerdos',
    poultry: 'Aves de corral',
    sheepGoat: 'Ovejas y cabras',
    horse: 'Caballos',
    other: 'Otros animales',
  },
  irrigationMethods: {
    drip: { name: 'Goteo', efficiency: 'Eficiencia del goteo', use: 'Usar goteo' },
    sprinkler: { name: 'Aspersión', efficiency: 'Eficiencia de la aspersión', use: 'Usar aspersión' },
    furrow: { name: 'Surcos', efficiency: 'Eficiencia de los surcos', use: 'Usar surcos' },
  },
  demand: {
    title: 'Demanda',
    noEt0: {
      title: 'No hay datos de evapotranspiración para esta región',
      message: 'Para un cultivo, ingrese su volumen diario en Directo o elija otra localidad.',
    },
    direct: {
      metric: {
        placeholder: 'Ingrese metros cúbicos: uno equivale a mil litros. Aquí verá los litros.',
        caption: 'litros al día',
      },
      us: {
        placeholder: 'Ingrese los galones de EE. UU. que necesita al día.',
        caption: 'galones de EE. UU. al día',
      },
    },
    livestock: {
      animal: 'Tipo de animal',
      add: 'Agregar animal',
      remove: 'Quitar: %{animal}',
      empty: 'Agregue cada tipo de animal que bebe aquí. Noria suma el agua.',
      full: 'Llegó al límite de %{max} filas',
    },
    crop: {
      type: 'Tipo de cultivo',
      placeholder: 'Elija un cultivo',
      irrigation: 'Riego',
      months: 'Meses en que riega',
      waterUse: 'Consumo en %{month}',
      waterUsePlaceholder: 'Elija el cultivo e ingrese la superficie para ver cuánta agua usa.',
      assumptions: 'Para un cultivo en pleno desarrollo, sin contar la lluvia.',
    },
  },
  fields: {
    directVolumeM3: { label: 'Volumen diario', help: 'Toda el agua que usa en un día.' },
    headCount: { label: 'Animales', help: 'Cuántos animales de este tipo beben aquí.' },
    litresPerHead: {
      label: 'Cada uno bebe',
      help: 'Con calor o en lactancia, los animales pueden beber el doble. Aumente la cantidad si es su caso.',
    },
    cropKc: {
      label: 'Coeficiente del cultivo (Kc)',
      help: 'Cuánta agua usa el cultivo ya crecido frente al pasto, que vale 1.',
    },
    cropAreaHa: { label: 'Superficie', help: 'El terreno que riega esta bomba.' },
  },
};

const pt: typeof en = {
  demandMethods: { direct: 'Direto', livestock: 'Rebanho', crop: 'Cultura' },
  animals: {
    dairy: 'Gado de leite',
    beef: 'Gado de corte',
    pig: 'Suínos',
    poultry: 'Aves',
    sheepGoat: 'Ovelhas e cabras',
    horse: 'Cavalos',
    other: 'Outros animais',
  },
  irrigationMethods: {
    drip: { name: 'Gotejamento', efficiency: 'Eficiência do gotejamento', use: 'Usar gotejamento' },
    sprinkler: { name: 'Aspersão', efficiency: 'Eficiência da aspersão', use: 'Usar aspersão' },
    furrow: { name: 'Sulcos', efficiency: 'Eficiência dos sulcos', use: 'Usar sulcos' },
  },
  demand: {
    title: 'Demanda',
    noEt0: {
      title: 'Sem dados de evapotranspiração para esta região',
      message: 'Para uma cultura, informe o volume diário em Direto ou escolha outra cidade.',
    },
    direct: {
      metric: {
        placeholder: 'Informe metros cúbicos: um equivale a mil litros. Os litros aparecem aqui.',
        caption: 'litros por dia',
      },
      us: {
        placeholder: 'Informe os galões americanos de que precisa por dia.',
        caption: 'galões americanos por dia',
      },
    },
    livestock: {
      animal: 'Tipo de animal',
      add: 'Adicionar animal',
      remove: 'Remover: %{animal}',
      empty: 'Adicione cada tipo de animal que bebe aqui. O Noria soma a água.',
      full: 'Limite de %{max} linhas atingido',
    },
    crop: {
      type: 'Tipo de cultura',
      placeholder: 'Escolha uma cultura',
      irrigation: 'Irrigação',
      months: 'Meses em que você irriga',
      waterUse: 'Consumo em %{month}',
      waterUsePlaceholder: 'Escolha a cultura e informe a área para ver quanta água ela usa.',
      assumptions: 'Para uma cultura em pleno desenvolvimento, sem contar a chuva.',
    },
  },
  fields: {
    directVolumeM3: { label: 'Volume diário', help: 'Toda a água que você usa em um dia.' },
    headCount: { label: 'Animais', help: 'Quantos animais deste tipo bebem aqui.' },
    litresPerHead: {
      label: 'Cada um bebe',
      help: 'No calor ou em lactação, os animais podem beber o dobro. Aumente a quantidade se for o caso.',
    },
    cropKc: {
      label: 'Coeficiente da cultura (Kc)',
      help: 'Quanta água a cultura adulta usa em relação à grama, que vale 1.',
    },
    cropAreaHa: { label: 'Área', help: 'A área que esta bomba irriga.' },
  },
};

export const demandMessages = { en, es, pt };
