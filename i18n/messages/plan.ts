const en = {
  plan: {
    install: { one: 'Install 1 panel of %{power}', other: 'Install %{count} panels of %{power}' },
    panelCount: { one: '1 panel', other: '%{count} panels' },
    total: { one: '1 panel, %{power}', other: '%{count} panels, %{power} in all' },
    addedPhrase: 'includes %{count} extra for weak sun',
    addedReason: {
      one: 'A pump stalls in weak sun, so the month-by-month check added 1 panel to the minimum.',
      other: 'A pump stalls in weak sun, so the month-by-month check added %{count} panels to the minimum.',
    },
    noneAdded: 'The month-by-month check called for no extra panels.',
    orientation: { north: 'Face north, tilt %{tilt}°', south: 'Face south, tilt %{tilt}°' },
    shade: 'Keep the panels out of shade.',
    tank: 'Tank of %{volume}',
    storage: { one: '1 day of water for cloudy spells.', other: '%{days} days of water for cloudy spells.' },
    pipeRating: 'Pipe rated above %{pressure}',
    pipe: 'The pressure at the pump; allow 20% more for surges. Sized for %{length} of %{pipe}.',
    changePanel: 'Change the panel',
    recalculate: 'Recalculate',
  },
  supply: {
    title: 'Water through the year',
    subtitle: {
      one: '%{unit} on an average day, with 1 panel',
      other: '%{unit} on an average day, with %{count} panels',
    },
    thousands: 'Thousands of %{unit}',
    pumped: 'Pumped',
    needed: 'Needed',
    deficit: 'Falls short (!)',
  },
  coverage: {
    well: {
      phrase: 'if the well keeps up',
      sentence: 'The panels are enough, but the well may not keep up.',
    },
    year: { phrase: 'enough in all 12 months', sentence: 'Enough water in all 12 months.' },
    season: {
      phrase: 'enough in every irrigation month',
      sentence: 'Enough water in every irrigation month.',
    },
    deficit: {
      phrase: { one: 'short in 1 month', other: 'short in %{count} months' },
      sentence: 'The water falls short in %{months}.',
    },
  },
};

const es: typeof en = {
  plan: {
    install: { one: 'Instale 1 panel de %{power}', other: 'Instale %{count} paneles de %{power}' },
    panelCount: { one: '1 panel', other: '%{count} paneles' },
    total: { one: '1 panel, %{power}', other: '%{count} paneles, %{power} en total' },
    addedPhrase: 'incluye %{count} de refuerzo por poco sol',
    addedReason: {
      one: 'Con poco sol la bomba se detiene, por eso la revisión mes a mes agregó 1 panel al arreglo mínimo.',
      other:
        'Con poco sol la bomba se detiene, por eso la revisión mes a mes agregó %{count} paneles al arreglo mínimo.',
    },
    noneAdded: 'Según la revisión mes a mes, no hacen falta paneles adicionales.',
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
    changePanel: 'Cambiar el panel',
    recalculate: 'Recalcular',
  },
  supply: {
    title: 'Agua a lo largo del año',
    subtitle: {
      one: '%{unit} en un día promedio, con 1 panel',
      other: '%{unit} en un día promedio, con %{count} paneles',
    },
    thousands: 'Miles de %{unit}',
    pumped: 'Bombeada',
    needed: 'Necesaria',
    deficit: 'No alcanza (!)',
  },
  coverage: {
    well: {
      phrase: 'si el pozo da abasto',
      sentence: 'Los paneles alcanzan, pero el pozo podría no dar abasto.',
    },
    year: { phrase: 'alcanza los 12 meses', sentence: 'El agua alcanza los 12 meses.' },
    season: {
      phrase: 'alcanza en los meses de riego',
      sentence: 'El agua alcanza en todos los meses de riego.',
    },
    deficit: {
      phrase: { one: 'falta agua en 1 mes', other: 'falta agua en %{count} meses' },
      sentence: 'Falta agua en %{months}.',
    },
  },
};

const pt: typeof en = {
  plan: {
    install: { one: 'Instale 1 painel de %{power}', other: 'Instale %{count} painéis de %{power}' },
    panelCount: { one: '1 painel', other: '%{count} painéis' },
    total: { one: '1 painel, %{power}', other: '%{count} painéis, %{power} no total' },
    addedPhrase: 'inclui %{count} de reforço para sol fraco',
    addedReason: {
      one: 'Com sol fraco a bomba deixa de funcionar, por isso a verificação mês a mês somou 1 painel ao arranjo mínimo.',
      other:
        'Com sol fraco a bomba deixa de funcionar, por isso a verificação mês a mês somou %{count} painéis ao arranjo mínimo.',
    },
    noneAdded: 'Pela verificação mês a mês, não é preciso nenhum painel a mais.',
    orientation: {
      north: 'Para o norte, inclinação de %{tilt}°',
      south: 'Para o sul, inclinação de %{tilt}°',
    },
    shade: 'Mantenha os painéis fora da sombra.',
    tank: 'Reservatório de %{volume}',
    storage: { one: '1 dia de água para tempo nublado.', other: '%{days} dias de água para tempo nublado.' },
    pipeRating: 'Tubo para mais de %{pressure}',
    pipe: 'É a pressão na bomba; preveja 20% a mais para golpe de aríete. Cálculo com %{length} de %{pipe}.',
    changePanel: 'Trocar o painel',
    recalculate: 'Recalcular',
  },
  supply: {
    title: 'Água ao longo do ano',
    subtitle: {
      one: '%{unit} em um dia médio, com 1 painel',
      other: '%{unit} em um dia médio, com %{count} painéis',
    },
    thousands: 'Milhares de %{unit}',
    pumped: 'Bombeada',
    needed: 'Necessária',
    deficit: 'Falta água (!)',
  },
  coverage: {
    well: { phrase: 'se o poço der conta', sentence: 'Os painéis bastam, mas o poço pode não dar conta.' },
    year: { phrase: 'atende os 12 meses', sentence: 'Água suficiente nos 12 meses.' },
    season: {
      phrase: 'atende os meses de irrigação',
      sentence: 'Água suficiente em todos os meses de irrigação.',
    },
    deficit: {
      phrase: { one: 'falta água em 1 mês', other: 'falta água em %{count} meses' },
      sentence: 'Falta água em %{months}.',
    },
  },
};

export const planMessages = { en, es, pt };
