const en = {
  sourceTypes: { borehole: 'Borehole', surface: 'Surface' },
  hydraulics: {
    shortPipe: '%{length} of pipe cannot reach that high',
    title: 'Hydraulics',
    source: 'Water source',
    material: 'Pipe material',
    materialHelp: 'A smoother pipe wastes less power.',
    advanced: 'Advanced',
    calculate: 'Calculate',
    saving: 'Saving…',
    enterField: 'Enter “%{field}” to continue',
    checkField: 'Check “%{field}” to continue',
    totalHead: 'Total head, with friction: %{head}',
  },
  fields: {
    staticHeadM: { label: 'Static head', help: 'Height from the water level to the tank inlet.' },
    pipeLengthM: { label: 'Pipe length', help: 'Include the pipe inside the well.' },
    pipeDiameterMm: { label: 'Inner diameter', help: 'Leave it empty, and Noria picks the size.' },
    minorLossPct: {
      label: 'Fittings (minor losses)',
      help: 'Extra friction from bends and valves, usually 10%.',
    },
    efficiency: {
      label: 'Pump and motor efficiency',
      help: 'The share of the power that ends up lifting water. See the pump’s data sheet.',
    },
    derate: {
      label: 'Array derate',
      help: 'The share of their rated power that panels still give when hot and dusty. 1 means no loss.',
    },
    drawdownM: { label: 'Drawdown', help: 'How far the water drops while pumping.' },
    wellYieldM3h: {
      label: 'Well yield',
      help: 'The flow that the well keeps up, from the driller’s test. Leave it empty if unknown.',
    },
    outletHeadM: {
      label: 'Outlet pressure',
      help: '0 for an open tank. Enter any pressure needed at the end of the pipe.',
    },
    panelWp: { label: 'Power of one panel', help: 'The watts on the label of the panels you can buy.' },
    storageDays: { label: 'Days of storage', help: 'How long the tank should last with no sun.' },
    waterDepthM: { label: 'How deep is the water?', help: 'Measured from the ground, with the pump off.' },
    tankHeightM: {
      label: 'How high is the tank inlet?',
      help: 'Above the ground at the source, with any hill. Enter 0 if the tank is lower.',
    },
    pumpingDepthM: { label: 'Level while pumping', help: 'Measured from the ground, with the pump on.' },
    tankDistanceM: {
      label: 'How far away is the tank?',
      help: 'Along the ground. Optional: it gives the pipe length.',
    },
  },
  well: {
    borehole: {
      open: 'Work it out from the well',
      title: { tank: 'Your well and tank', emitters: 'Your well and field' },
    },
    surface: {
      open: 'Work it out from the site',
      title: { tank: 'Your water and tank', emitters: 'Your water and field' },
    },
    drillerTest: 'From the driller’s test, if you have it',
    confirm: 'Use these figures',
    errors: {
      staticHeadM: 'The depth and the height together can be at most %{max}.',
      drawdownM: 'The level while pumping must be 0 to %{max} deeper than the water at rest.',
      pipeLengthM: 'These figures give a pipe outside %{min} to %{max}. Check the distance.',
    },
  },
  outlet: {
    label: 'Water goes to',
    tank: 'A tank',
    pressureHelp: 'The head includes %{pressure} to run them. You can change it under Advanced.',
    changed: 'The head now includes %{pressure}, and there is no tank.',
    drip: {
      name: 'The drippers',
      gravityFeed: 'To run drippers, the tank must stand %{height} above the field.',
      feedDirectly: 'Feed the drippers directly',
    },
    sprinkler: {
      name: 'The sprinklers',
      gravityFeed: 'To run sprinklers, the tank must stand %{height} above the field.',
      feedDirectly: 'Feed the sprinklers directly',
    },
    gravityTitle: 'This pump only fills a tank',
    resetToTank: 'These uses cannot share a line under pressure, so the water now goes to a tank.',
    checkStaticHead: 'Under Edit, check that the static head ends at the field.',
    fieldTitle: 'Your field',
  },
  surfaceFields: {
    waterDepthM: { label: 'How far below the bank is the water?', help: 'At its lowest level of the year.' },
    wellYieldM3h: {
      label: 'Source yield',
      help: 'The flow of a spring or small stream. Leave it empty for a pond or river.',
    },
    pipeLengthM: { label: 'Pipe length', help: 'All of the pipe, from the water to its end.' },
  },
  emitterFields: {
    staticHeadM: { label: 'Static head', help: 'Height from the water level to the top of the field.' },
    tankHeightM: {
      label: 'How high is the field?',
      help: 'Its highest point, above the ground at the source. Enter 0 if the field is lower.',
    },
    tankDistanceM: {
      label: 'How far away is the field?',
      help: 'Along the ground. Optional: it gives the pipe length.',
    },
    outletHeadM: {
      label: 'Outlet pressure',
      help: 'What the drippers or sprinklers need, with their filter and the pipes in the field.',
    },
  },
};

const es: typeof en = {
  sourceTypes: { borehole: 'Pozo', surface: 'Río o laguna' },
  hydraulics: {
    shortPipe: 'Un tubo de %{length} no llega a esa altura',
    title: 'Hidráulica',
    source: 'Fuente de agua',
    material: 'Material del tubo',
    materialHelp: 'Un tubo más liso gasta menos energía.',
    advanced: 'Avanzado',
    calculate: 'Calcular',
    saving: 'Guardando…',
    enterField: 'Complete “%{field}” para continuar',
    checkField: 'Revise “%{field}” para continuar',
    totalHead: 'Carga total, con fricción: %{head}',
  },
  fields: {
    staticHeadM: { label: 'Carga estática', help: 'Del nivel del agua a la entrada del tanque.' },
    pipeLengthM: { label: 'Largo de tubería', help: 'Incluya el tramo dentro del pozo.' },
    pipeDiameterMm: { label: 'Diámetro interior', help: 'Déjelo vacío y Noria elige la medida.' },
    minorLossPct: {
      label: 'Accesorios (pérdidas menores)',
      help: 'Fricción extra por codos y válvulas, normalmente 10%.',
    },
    efficiency: {
      label: 'Eficiencia de bomba y motor',
      help: 'La parte de la energía que termina subiendo agua. Vea la ficha técnica de la bomba.',
    },
    derate: {
      label: 'Factor de rendimiento de los paneles',
      help: 'La parte de la potencia nominal que los paneles entregan con calor y polvo. 1 significa sin pérdidas.',
    },
    drawdownM: { label: 'Abatimiento', help: 'Cuánto baja el agua mientras se bombea.' },
    wellYieldM3h: {
      label: 'Caudal del pozo',
      help: 'El caudal que sostiene el pozo, según el aforo. Déjelo vacío si no lo sabe.',
    },
    outletHeadM: {
      label: 'Presión de salida',
      help: '0 para un tanque abierto. Ingrese la presión que haga falta al final del tubo.',
    },
    panelWp: {
      label: 'Potencia de un panel',
      help: 'Los watts de la etiqueta de los paneles que puede comprar.',
    },
    storageDays: { label: 'Días de reserva', help: 'Cuánto debe durar el agua del tanque sin sol.' },
    waterDepthM: {
      label: '¿A qué profundidad está el agua?',
      help: 'Del suelo al agua, con la bomba apagada.',
    },
    tankHeightM: {
      label: '¿A qué altura entra el agua al tanque?',
      help: 'Sobre el suelo junto a la fuente, incluido el desnivel del terreno. Ingrese 0 si el tanque queda más abajo.',
    },
    pumpingDepthM: { label: 'Nivel dinámico', help: 'Del suelo al agua, con la bomba funcionando.' },
    tankDistanceM: {
      label: '¿A qué distancia está el tanque?',
      help: 'Por el terreno. Opcional: da el largo de tubería.',
    },
  },
  well: {
    borehole: {
      open: 'Usar los datos del pozo',
      title: { tank: 'Su pozo y su tanque', emitters: 'Su pozo y su parcela' },
    },
    surface: {
      open: 'Usar los datos del sitio',
      title: { tank: 'Su fuente y su tanque', emitters: 'Su fuente y su parcela' },
    },
    drillerTest: 'Del aforo del pozo, si lo tiene',
    confirm: 'Usar estos valores',
    errors: {
      staticHeadM: 'La profundidad y la altura no pueden sumar más de %{max}.',
      drawdownM: 'El nivel dinámico debe estar de 0 a %{max} más abajo que el agua en reposo.',
      pipeLengthM:
        'Con estos valores la tubería queda fuera del rango de %{min} a %{max}. Revise la distancia.',
    },
  },
  outlet: {
    label: 'El agua va a',
    tank: 'Un tanque',
    pressureHelp: 'La carga incluye %{pressure} para que funcionen. Puede cambiarlo en Avanzado.',
    changed: 'La carga ahora incluye %{pressure} y no hay tanque.',
    drip: {
      name: 'Los goteros',
      gravityFeed: 'Para que funcionen los goteros, el tanque debe estar %{height} por encima de la parcela.',
      feedDirectly: 'Bombear directo a los goteros',
    },
    sprinkler: {
      name: 'Los aspersores',
      gravityFeed:
        'Para que funcionen los aspersores, el tanque debe estar %{height} por encima de la parcela.',
      feedDirectly: 'Bombear directo a los aspersores',
    },
    gravityTitle: 'Esta bomba solo llena un tanque',
    resetToTank: 'Estos usos no pueden compartir una línea a presión, así que ahora el agua va a un tanque.',
    checkStaticHead: 'En Editar, revise que la carga estática esté medida hasta la parcela.',
    fieldTitle: 'Su parcela',
  },
  surfaceFields: {
    waterDepthM: { label: '¿Qué desnivel hay de la orilla al agua?', help: 'En su nivel más bajo del año.' },
    wellYieldM3h: {
      label: 'Caudal de la fuente',
      help: 'El caudal de un manantial o un arroyo. Déjelo vacío para un río o una laguna.',
    },
    pipeLengthM: { label: 'Largo de tubería', help: 'Toda la tubería, desde el agua hasta el final.' },
  },
  emitterFields: {
    staticHeadM: { label: 'Carga estática', help: 'Del nivel del agua al punto más alto de la parcela.' },
    tankHeightM: {
      label: '¿A qué altura está la parcela?',
      help: 'Su punto más alto, sobre el suelo junto a la fuente. Ingrese 0 si la parcela queda más abajo.',
    },
    tankDistanceM: {
      label: '¿A qué distancia está la parcela?',
      help: 'Por el terreno. Opcional: da el largo de tubería.',
    },
    outletHeadM: {
      label: 'Presión de salida',
      help: 'La que necesitan los goteros o aspersores, con su filtro y los tubos de la parcela.',
    },
  },
};

const pt: typeof en = {
  sourceTypes: { borehole: 'Poço', surface: 'Rio ou açude' },
  hydraulics: {
    shortPipe: 'Um tubo de %{length} não chega a essa altura',
    title: 'Hidráulica',
    source: 'Fonte de água',
    material: 'Material do tubo',
    materialHelp: 'Um tubo mais liso gasta menos energia.',
    advanced: 'Avançado',
    calculate: 'Calcular',
    saving: 'Salvando…',
    enterField: 'Preencha “%{field}” para continuar',
    checkField: 'Confira “%{field}” para continuar',
    totalHead: 'Altura total, com perdas: %{head}',
  },
  fields: {
    staticHeadM: { label: 'Altura geométrica', help: 'Do nível da água à entrada do reservatório.' },
    pipeLengthM: { label: 'Extensão do tubo', help: 'Toda a tubulação, com o trecho dentro do poço.' },
    pipeDiameterMm: { label: 'Diâmetro interno', help: 'Deixe em branco e o Noria escolhe a bitola.' },
    minorLossPct: {
      label: 'Conexões (perdas localizadas)',
      help: 'Perda de carga extra em curvas e registros, em geral 10%.',
    },
    efficiency: {
      label: 'Rendimento da motobomba',
      help: 'A parte da energia que de fato eleva a água. Veja a ficha técnica da bomba.',
    },
    derate: {
      label: 'Fator de desempenho dos painéis',
      help: 'A parte da potência nominal que os painéis entregam com calor e poeira. 1 significa sem perdas.',
    },
    drawdownM: { label: 'Rebaixamento', help: 'Quanto a água desce durante o bombeamento.' },
    wellYieldM3h: {
      label: 'Vazão do poço',
      help: 'A vazão que o poço sustenta, pelo teste de vazão. Deixe em branco se não souber.',
    },
    outletHeadM: {
      label: 'Pressão na saída',
      help: '0 para reservatório aberto. Informe a pressão necessária no fim do tubo.',
    },
    panelWp: {
      label: 'Potência de um painel',
      help: 'Os watts na etiqueta dos painéis que você pode comprar.',
    },
    storageDays: { label: 'Dias de reserva', help: 'Quanto a água do reservatório deve durar sem sol.' },
    waterDepthM: {
      label: 'A que profundidade está a água?',
      help: 'Do chão até a água, com a bomba desligada.',
    },
    tankHeightM: {
      label: 'A que altura a água entra no reservatório?',
      help: 'Acima do chão junto à fonte, incluindo o desnível do terreno. Informe 0 se o reservatório ficar mais baixo.',
    },
    pumpingDepthM: { label: 'Nível dinâmico', help: 'Do chão até a água, com a bomba ligada.' },
    tankDistanceM: {
      label: 'A que distância fica o reservatório?',
      help: 'Pelo terreno. Opcional: dá a extensão do tubo.',
    },
  },
  well: {
    borehole: {
      open: 'Usar os dados do poço',
      title: { tank: 'Seu poço e reservatório', emitters: 'Seu poço e sua lavoura' },
    },
    surface: {
      open: 'Usar os dados do local',
      title: { tank: 'Sua fonte e reservatório', emitters: 'Sua fonte e sua lavoura' },
    },
    drillerTest: 'Do teste de vazão, se você tiver',
    confirm: 'Usar estes valores',
    errors: {
      staticHeadM: 'A profundidade e a altura não podem somar mais de %{max}.',
      drawdownM: 'O nível dinâmico deve ficar de 0 a %{max} abaixo da água em repouso.',
      pipeLengthM: 'Com estes valores o tubo fica fora da faixa de %{min} a %{max}. Confira a distância.',
    },
  },
  outlet: {
    label: 'A água vai para',
    tank: 'Reservatório',
    pressureHelp: 'A altura inclui %{pressure} para que funcionem. Você pode mudar em Avançado.',
    changed: 'A altura agora inclui %{pressure}, e não há reservatório.',
    drip: {
      name: 'Gotejadores',
      gravityFeed: 'Para os gotejadores funcionarem, o reservatório deve ficar %{height} acima da lavoura.',
      feedDirectly: 'Bombear direto para os gotejadores',
    },
    sprinkler: {
      name: 'Aspersores',
      gravityFeed: 'Para os aspersores funcionarem, o reservatório deve ficar %{height} acima da lavoura.',
      feedDirectly: 'Bombear direto para os aspersores',
    },
    gravityTitle: 'Esta bomba só enche um reservatório',
    resetToTank:
      'Estes usos não podem compartilhar uma linha pressurizada, então a água agora vai para um reservatório.',
    checkStaticHead: 'Em Editar, confira se a altura geométrica foi medida até a lavoura.',
    fieldTitle: 'Sua lavoura',
  },
  surfaceFields: {
    waterDepthM: { label: 'Qual é o desnível da margem até a água?', help: 'No nível mais baixo do ano.' },
    wellYieldM3h: {
      label: 'Vazão da fonte',
      help: 'A vazão de uma nascente ou córrego. Deixe em branco para rio ou açude.',
    },
    pipeLengthM: { label: 'Extensão do tubo', help: 'Toda a tubulação, da água até o fim.' },
  },
  emitterFields: {
    staticHeadM: { label: 'Altura geométrica', help: 'Do nível da água ao ponto mais alto da lavoura.' },
    tankHeightM: {
      label: 'A que altura fica a lavoura?',
      help: 'O ponto mais alto, acima do chão junto à fonte. Informe 0 se a lavoura ficar mais baixa.',
    },
    tankDistanceM: {
      label: 'A que distância fica a lavoura?',
      help: 'Pelo terreno. Opcional: dá a extensão do tubo.',
    },
    outletHeadM: {
      label: 'Pressão na saída',
      help: 'A pressão que os gotejadores ou aspersores exigem, incluindo o filtro e os tubos da lavoura.',
    },
  },
};

export const hydraulicsMessages = { en, es, pt };
