const en = {
  plan: {
    panelCount: { one: '1 panel', other: '%{formattedCount} panels' },
    total: { one: '1 panel, %{power}', other: '%{formattedCount} panels, %{power} in all' },
    addedReason: {
      one: 'A pump stalls in weak sun, so the month-by-month check added 1 panel to the minimum.',
      other:
        'A pump stalls in weak sun, so the month-by-month check added %{formattedCount} panels to the minimum.',
    },
    noneAdded: 'The fewest that reach the minimum array.',
    orientation: { north: 'Face north, tilt %{tilt}°', south: 'Face south, tilt %{tilt}°' },
    shade: 'Keep the panels out of shade.',
    tank: 'Tank of %{volume}',
    storage: { one: '1 day of water for cloudy spells.', other: '%{days} days of water for cloudy spells.' },
    pipeRating: 'Pipe rated above %{pressure}',
    pipe: 'The pressure at the pump; allow 20% more for surges. Sized for %{length} of %{pipe}.',
    ownCount: 'You chose the number of panels.',
    belowMinimum: 'You chose the number of panels. It takes %{minimum} to reach the minimum array.',
    smallerPanel: 'One panel of %{power} would do.',
    ownTank: {
      one: 'The size that you chose: 1 day of water.',
      other: 'The size that you chose: %{days} days of water.',
    },
    riserRating: 'Pipe rated above %{pressure} inside the well',
  },
  supply: {
    title: 'Water through the year',
    subtitle: {
      one: '%{unit} on an average day, with 1 panel',
      other: '%{unit} on an average day, with %{formattedCount} panels',
    },
    thousands: 'Thousands of %{unit}',
    pumped: 'Pumped',
    needed: 'Needed',
    deficit: 'Falls short (!)',
  },
  supplyStatus: {
    sufficient: {
      year: 'Enough water in all 12 months',
      season: 'Enough water in every month you need it',
      noShortage: 'The tank should last through cloudy spells.',
      shortage: {
        one: 'Cloudy spells empty the tank about 1 day a year.',
        other: 'Cloudy spells empty the tank about %{formattedCount} days a year.',
      },
    },
    exceedsWellYield: {
      title: 'The source may not keep up',
      detail: 'The panels are enough, but the pump draws more than the source gives.',
    },
    frequentShortage: {
      title: 'The tank runs empty about %{days} days a year',
      largerTank: 'With %{panels}, a tank of %{volume} would bring that down to %{days} days or fewer.',
      noTank: 'Even 10 days of storage would not cure it. Add panels, or a second source.',
    },
    tankTooSmall: {
      title: 'The tank is too small',
      detail: 'The pump stops at night. The tank must hold at least half a day’s water, %{volume}.',
    },
    deficit: {
      title: 'Not enough water: %{months}',
      detail: 'In %{month} it gives about %{supply} of the %{demand} needed.',
      well: 'The well is the limit: lower the demand or add a source.',
      source: 'The source is the limit: lower the demand or add another.',
      pump: 'The pump is the limit: it needs more flow.',
      panels: 'The panels are the limit: add more.',
    },
  },
};

const es: typeof en = {
  plan: {
    panelCount: { one: '1 panel', other: '%{formattedCount} paneles' },
    total: { one: '1 panel, %{power}', other: '%{formattedCount} paneles, %{power} en total' },
    addedReason: {
      one: 'Con poco sol la bomba se detiene, por eso la revisión mes a mes agregó 1 panel al arreglo mínimo.',
      other:
        'Con poco sol la bomba se detiene, por eso la revisión mes a mes agregó %{formattedCount} paneles al arreglo mínimo.',
    },
    noneAdded: 'Los justos para alcanzar el arreglo mínimo.',
    orientation: {
      north: 'Hacia el norte, inclinación de %{tilt}°',
      south: 'Hacia el sur, inclinación de %{tilt}°',
    },
    shade: 'Evite que los paneles reciban sombra.',
    tank: 'Tanque de %{volume}',
    storage: {
      one: '1 día de agua para tiempo nublado.',
      other: '%{days} días de agua para tiempo nublado.',
    },
    pipeRating: 'Tubo para más de %{pressure}',
    pipe: 'Es la presión en la bomba; prevea un 20% más por golpe de ariete. Cálculo con %{length} de %{pipe}.',
    ownCount: 'Usted eligió la cantidad de paneles.',
    belowMinimum:
      'Usted eligió la cantidad de paneles. Se necesitan %{minimum} para llegar al arreglo mínimo.',
    smallerPanel: 'Bastaría un panel de %{power}.',
    ownTank: {
      one: 'El tamaño que usted eligió: 1 día de agua.',
      other: 'El tamaño que usted eligió: %{days} días de agua.',
    },
    riserRating: 'Tubo para más de %{pressure} dentro del pozo',
  },
  supply: {
    title: 'Agua a lo largo del año',
    subtitle: {
      one: '%{unit} en un día promedio, con 1 panel',
      other: '%{unit} en un día promedio, con %{formattedCount} paneles',
    },
    thousands: 'Miles de %{unit}',
    pumped: 'Bombeada',
    needed: 'Necesaria',
    deficit: 'No alcanza (!)',
  },
  supplyStatus: {
    sufficient: {
      year: 'El agua alcanza los 12 meses',
      season: 'El agua alcanza en todos los meses de uso',
      noShortage: 'El tanque debería aguantar los días nublados.',
      shortage: {
        one: 'Con tiempo nublado, el tanque queda vacío cerca de 1 día al año.',
        other: 'Con tiempo nublado, el tanque queda vacío unos %{formattedCount} días al año.',
      },
    },
    exceedsWellYield: {
      title: 'La fuente podría no dar abasto',
      detail: 'Los paneles alcanzan, pero la bomba extrae más de lo que da la fuente.',
    },
    frequentShortage: {
      title: 'El tanque queda vacío unos %{days} días al año',
      largerTank: 'Con %{panels}, un tanque de %{volume} lo reduciría a %{days} días o menos.',
      noTank: 'Ni 10 días de reserva lo resuelven. Agregue paneles u otra fuente.',
    },
    tankTooSmall: {
      title: 'El tanque es demasiado pequeño',
      detail: 'La bomba se detiene de noche. El tanque debe guardar al menos medio día de agua, %{volume}.',
    },
    deficit: {
      title: 'Falta agua: %{months}',
      detail: 'En %{month} da cerca de %{supply} de los %{demand} necesarios.',
      well: 'El límite es el pozo: reduzca la demanda o agregue otra fuente.',
      source: 'El límite es la fuente: reduzca la demanda o agregue otra.',
      pump: 'El límite es la bomba: necesita más caudal.',
      panels: 'El límite son los paneles: hacen falta más.',
    },
  },
};

const pt: typeof en = {
  plan: {
    panelCount: { one: '1 painel', other: '%{formattedCount} painéis' },
    total: { one: '1 painel, %{power}', other: '%{formattedCount} painéis, %{power} no total' },
    addedReason: {
      one: 'Com sol fraco a bomba desliga, por isso a verificação mês a mês somou 1 painel ao arranjo mínimo.',
      other:
        'Com sol fraco a bomba desliga, por isso a verificação mês a mês somou %{formattedCount} painéis ao arranjo mínimo.',
    },
    noneAdded: 'O menor número que atinge o arranjo mínimo.',
    orientation: {
      north: 'Para o norte, inclinação de %{tilt}°',
      south: 'Para o sul, inclinação de %{tilt}°',
    },
    shade: 'Mantenha os painéis fora da sombra.',
    tank: 'Reservatório de %{volume}',
    storage: { one: '1 dia de água para tempo nublado.', other: '%{days} dias de água para tempo nublado.' },
    pipeRating: 'Tubo para mais de %{pressure}',
    pipe: 'É a pressão na bomba; preveja 20% a mais para golpe de aríete. Cálculo com %{length} de %{pipe}.',
    ownCount: 'Você escolheu o número de painéis.',
    belowMinimum:
      'Você escolheu o número de painéis. São necessários %{minimum} para chegar ao arranjo mínimo.',
    smallerPanel: 'Bastaria um painel de %{power}.',
    ownTank: {
      one: 'O tamanho que você escolheu: 1 dia de água.',
      other: 'O tamanho que você escolheu: %{days} dias de água.',
    },
    riserRating: 'Tubo para mais de %{pressure} dentro do poço',
  },
  supply: {
    title: 'Água ao longo do ano',
    subtitle: {
      one: '%{unit} em um dia médio, com 1 painel',
      other: '%{unit} em um dia médio, com %{formattedCount} painéis',
    },
    thousands: 'Milhares de %{unit}',
    pumped: 'Bombeada',
    needed: 'Necessária',
    deficit: 'Falta água (!)',
  },
  supplyStatus: {
    sufficient: {
      year: 'Água suficiente nos 12 meses',
      season: 'Água suficiente em todos os meses de uso',
      noShortage: 'O reservatório deve aguentar os dias nublados.',
      shortage: {
        one: 'Com tempo nublado, o reservatório fica vazio cerca de 1 dia por ano.',
        other: 'Com tempo nublado, o reservatório fica vazio cerca de %{formattedCount} dias por ano.',
      },
    },
    exceedsWellYield: {
      title: 'A fonte pode não dar conta',
      detail: 'Os painéis bastam, mas a bomba retira mais do que a fonte fornece.',
    },
    frequentShortage: {
      title: 'O reservatório fica vazio cerca de %{days} dias por ano',
      largerTank: 'Com %{panels}, um reservatório de %{volume} reduziria isso para %{days} dias ou menos.',
      noTank: 'Nem 10 dias de reserva resolvem. Acrescente painéis ou outra fonte.',
    },
    tankTooSmall: {
      title: 'O reservatório é pequeno demais',
      detail: 'A bomba para à noite. O reservatório deve guardar pelo menos meio dia de água, %{volume}.',
    },
    deficit: {
      title: 'Falta água: %{months}',
      detail: 'Em %{month} fornece cerca de %{supply} dos %{demand} necessários.',
      well: 'O limite é o poço: reduza a demanda ou use mais uma fonte.',
      source: 'O limite é a fonte: reduza a demanda ou use mais uma.',
      pump: 'O limite é a bomba: ela precisa de mais vazão.',
      panels: 'O limite são os painéis: instale mais.',
    },
  },
};

export const planMessages = { en, es, pt };
