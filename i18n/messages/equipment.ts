const en = {
  equipment: {
    title: 'Equipment',
    link: 'Try other equipment',
    description: 'Your own pump, panels or tank',
    descriptionWithoutTank: 'Your own pump or panels',
    own: 'Your own equipment',
    ownMessage: 'You chose: %{overrides}. Change it from Results.',
    overrides: { pump: 'pump of %{flow}', tilt: 'tilt %{tilt}', tank: 'tank of %{volume}' },
    pump: 'Pump',
    panels: 'Panels',
    tank: 'Tank',
    automatic: 'Automatic',
    reset: 'Reset',
    resetPart: 'Reset: %{part}',
    flowAtHead: 'Flow at %{head}',
    pumpClass: 'Kind of pump',
    automaticClass: 'Automatic: %{name}',
    flowRequired: 'Enter the pump’s flow too.',
    implausiblePower: 'No pump gives that flow on this power.',
    excessivePower: 'That is too much power for this flow.',
    invalid: 'Correct the marked field to see the result.',
    use: 'Use this equipment',
    discardMessage: 'The project keeps the equipment that it had.',
    question: {
      title: 'Keep your pump and panels?',
      message: 'You chose them before this change to the head, demand, town or design month.',
      reset: { title: 'Size them again', description: 'Automatic, for the new figures' },
      keep: { title: 'Keep mine', description: 'Check that the pump still gives its flow at the new head' },
    },
    flowLowered: 'At the new head, a pump of %{power} gives about %{flow}. Check its chart.',
  },
  fields: {
    pumpFlowM3h: {
      label: 'Pump flow',
      help: 'Read it off the pump’s chart. Its box gives the greatest flow and the greatest head, never both at once.',
    },
    pumpPowerKw: {
      label: 'Power (optional)',
      help: 'The electrical power that the pump draws at this flow, from the same chart.',
    },
    panelCount: {
      label: 'Number of panels',
      help: 'More panels start the pump earlier and keep it running under cloud.',
    },
    tiltDeg: { label: 'Tilt', help: 'The angle from flat. Steeper favours winter.' },
    tankVolumeM3: { label: 'Tank volume', help: 'All the tanks that this pump fills, together.' },
  },
};

const es: typeof en = {
  equipment: {
    title: 'Equipo',
    link: 'Probar otro equipo',
    description: 'Su propia bomba, paneles o tanque',
    descriptionWithoutTank: 'Su propia bomba o paneles',
    own: 'Su propio equipo',
    ownMessage: 'Usted eligió: %{overrides}. Cámbielo desde Resultados.',
    overrides: { pump: 'bomba de %{flow}', tilt: 'inclinación de %{tilt}', tank: 'tanque de %{volume}' },
    pump: 'Bomba',
    panels: 'Paneles',
    tank: 'Tanque',
    automatic: 'Automático',
    reset: 'Restablecer',
    resetPart: 'Restablecer: %{part}',
    flowAtHead: 'Caudal a %{head}',
    pumpClass: 'Tipo de bomba',
    automaticClass: 'Automático: %{name}',
    flowRequired: 'Ingrese también el caudal de la bomba.',
    implausiblePower: 'Ninguna bomba da ese caudal con esta potencia.',
    excessivePower: 'Es demasiada potencia para este caudal.',
    invalid: 'Corrija el campo marcado para ver el resultado.',
    use: 'Usar este equipo',
    discardMessage: 'El proyecto conserva el equipo que tenía.',
    question: {
      title: '¿Mantener su bomba y sus paneles?',
      message: 'Los eligió antes de este cambio en la carga, la demanda, la localidad o el mes de diseño.',
      reset: { title: 'Calcularlos de nuevo', description: 'Automático, con los nuevos datos' },
      keep: {
        title: 'Mantener los míos',
        description: 'Revise que la bomba siga dando su caudal con la nueva carga',
      },
    },
    flowLowered: 'Con la nueva carga, una bomba de %{power} da unos %{flow}. Revise su curva.',
  },
  fields: {
    pumpFlowM3h: {
      label: 'Caudal de la bomba',
      help: 'Léalo en la curva de la bomba. La caja indica el caudal máximo y la carga (altura) máxima, que nunca se dan a la vez.',
    },
    pumpPowerKw: {
      label: 'Potencia (opcional)',
      help: 'La potencia eléctrica que consume la bomba con este caudal, según la misma curva.',
    },
    panelCount: {
      label: 'Cantidad de paneles',
      help: 'Con más paneles, la bomba arranca antes y sigue funcionando con nubes.',
    },
    tiltDeg: {
      label: 'Inclinación',
      help: 'El ángulo desde la horizontal. Más inclinación favorece el invierno.',
    },
    tankVolumeM3: { label: 'Volumen del tanque', help: 'Todos los tanques que llena esta bomba, sumados.' },
  },
};

const pt: typeof en = {
  equipment: {
    title: 'Equipamento',
    link: 'Testar outro equipamento',
    description: 'Sua própria bomba, painéis ou reservatório',
    descriptionWithoutTank: 'Sua própria bomba ou painéis',
    own: 'Seu próprio equipamento',
    ownMessage: 'Você escolheu: %{overrides}. Mude em Resultados.',
    overrides: { pump: 'bomba de %{flow}', tilt: 'inclinação de %{tilt}', tank: 'reservatório de %{volume}' },
    pump: 'Bomba',
    panels: 'Painéis',
    tank: 'Reservatório',
    automatic: 'Automático',
    reset: 'Redefinir',
    resetPart: 'Redefinir: %{part}',
    flowAtHead: 'Vazão a %{head}',
    pumpClass: 'Tipo de bomba',
    automaticClass: 'Automático: %{name}',
    flowRequired: 'Informe também a vazão da bomba.',
    implausiblePower: 'Nenhuma bomba dá essa vazão com esta potência.',
    excessivePower: 'É potência demais para esta vazão.',
    invalid: 'Corrija o campo marcado para ver o resultado.',
    use: 'Usar este equipamento',
    discardMessage: 'O projeto continua com o equipamento que tinha.',
    question: {
      title: 'Manter sua bomba e seus painéis?',
      message: 'Você os escolheu antes desta mudança na altura, na demanda, na cidade ou no mês de projeto.',
      reset: { title: 'Dimensionar de novo', description: 'Automático, com os novos dados' },
      keep: { title: 'Manter os meus', description: 'Confira se a bomba ainda dá sua vazão na nova altura' },
    },
    flowLowered: 'Na nova altura, uma bomba de %{power} dá cerca de %{flow}. Confira a curva dela.',
  },
  fields: {
    pumpFlowM3h: {
      label: 'Vazão da bomba',
      help: 'Leia na curva da bomba. A embalagem informa a vazão máxima e a altura máxima, que nunca ocorrem ao mesmo tempo.',
    },
    pumpPowerKw: {
      label: 'Potência (opcional)',
      help: 'A potência elétrica que a bomba consome nesta vazão, pela mesma curva.',
    },
    panelCount: {
      label: 'Número de painéis',
      help: 'Com mais painéis, a bomba liga mais cedo e segue funcionando com nuvens.',
    },
    tiltDeg: {
      label: 'Inclinação',
      help: 'O ângulo a partir da horizontal. Mais inclinação favorece o inverno.',
    },
    tankVolumeM3: {
      label: 'Volume do reservatório',
      help: 'Todos os reservatórios que esta bomba enche, somados.',
    },
  },
};

export const equipmentMessages = { en, es, pt };
