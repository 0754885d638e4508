const en = {
  sourceTypes: { borehole: 'Borehole', surface: 'Surface' },
  hydraulics: {
    shortPipe: 'The pipe is shorter than the height it must climb. Check both figures.',
    title: 'Hydraulics',
    source: 'Water source',
    material: 'Pipe material',
    materialHelp: 'A smoother pipe wastes less power.',
    advanced: 'Advanced',
    calculate: 'Calculate',
    saving: 'Saving…',
    enterField: 'Enter “%{field}” to continue',
    checkField: 'Check “%{field}” to continue',
  },
  staticHead: {
    open: 'Work it out',
    title: 'Work out the static head',
    confirm: 'Use these figures',
    tooHigh: 'The depth and the height together can be at most %{max}.',
    invalidDrawdown: 'The depth while pumping must be 0 to %{max} more than the depth to water.',
  },
  fields: {
    staticHeadM: { label: 'Static head', help: 'Height from the water level to the tank inlet.' },
    pipeLengthM: { label: 'Pipe length', help: 'Include the pipe inside the well.' },
    pipeDiameterMm: { label: 'Inner diameter', help: 'Inside the pipe, not its printed size.' },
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
      help: '0 for an open tank. To feed drippers or sprinklers directly, enter the pressure they need.',
    },
    panelWp: { label: 'Power of one panel', help: 'The watts on the label of the panels you can buy.' },
    storageDays: { label: 'Days of storage', help: 'How long the tank should last with no sun.' },
    waterDepthM: { label: 'Depth to water', help: 'Measured from the ground, with the pump off.' },
    tankHeightM: {
      label: 'Height of the tank inlet',
      help: 'Above the ground at the source. Include any hill.',
    },
    pumpingDepthM: {
      label: 'Depth while pumping (optional)',
      help: 'Measured from the ground, with the pump on.',
    },
  },
};

const es: typeof en = {
  sourceTypes: { borehole: 'Pozo', surface: 'Río o laguna' },
  hydraulics: {
    shortPipe: 'La tubería es más corta que la altura que debe subir. Revise ambos valores.',
    title: 'Hidráulica',
    source: 'Fuente de agua',
    material: 'Material del tubo',
    materialHelp: 'Un tubo más liso gasta menos energía.',
    advanced: 'Avanzado',
    calculate: 'Calcular',
    saving: 'Guardando…',
    enterField: 'Complete “%{field}” para continuar',
    checkField: 'Revise “%{field}” para continuar',
  },
  staticHead: {
    open: 'Ayuda para calcularla',
    title: 'Calcular la carga estática',
    confirm: 'Usar estos valores',
    tooHigh: 'La profundidad y la altura no pueden sumar más de %{max}.',
    invalidDrawdown: 'El nivel dinámico debe estar de 0 a %{max} más abajo que el nivel estático.',
  },
  fields: {
    staticHeadM: { label: 'Carga estática', help: 'Desnivel del agua a la entrada del tanque.' },
    pipeLengthM: { label: 'Largo de tubería', help: 'Incluya el tramo dentro del pozo.' },
    pipeDiameterMm: { label: 'Diámetro interior', help: 'No es la medida impresa en el tubo.' },
    minorLossPct: {
      label: 'Accesorios (pérdidas menores)',
      help: 'Fricción extra por codos y válvulas. El 10% sirve para la mayoría de las líneas.',
    },
    efficiency: {
      label: 'Eficiencia de bomba y motor',
      help: 'La parte de la energía que termina subiendo agua. Vea la ficha técnica de la bomba.',
    },
    derate: {
      label: 'Factor de rendimiento de los paneles',
      help: 'La parte de su potencia nominal que los paneles entregan con calor y polvo. 1 es sin pérdidas.',
    },
    drawdownM: { label: 'Abatimiento', help: 'Cuánto baja el agua mientras se bombea.' },
    wellYieldM3h: {
      label: 'Caudal del pozo',
      help: 'El caudal que sostiene el pozo, según el aforo. Déjelo vacío si no lo sabe.',
    },
    outletHeadM: {
      label: 'Presión de salida',
      help: '0 para un tanque abierto. Para alimentar goteros o aspersores directamente, ingrese la presión que necesitan.',
    },
    panelWp: {
      label: 'Potencia de un panel',
      help: 'Los watts de la etiqueta de los paneles que puede comprar.',
    },
    storageDays: { label: 'Días de reserva', help: 'Cuánto debe durar el tanque sin sol.' },
    waterDepthM: {
      label: 'Profundidad del agua (nivel estático)',
      help: 'Del suelo al agua, con la bomba apagada.',
    },
    tankHeightM: {
      label: 'Altura de la entrada del tanque',
      help: 'Sobre el suelo junto a la fuente. Incluya el desnivel del terreno.',
    },
    pumpingDepthM: {
      label: 'Nivel dinámico (opcional)',
      help: 'Del suelo al agua, con la bomba funcionando.',
    },
  },
};

const pt: typeof en = {
  sourceTypes: { borehole: 'Poço', surface: 'Rio ou açude' },
  hydraulics: {
    shortPipe: 'A tubulação é mais curta que a altura que precisa subir. Confira os dois valores.',
    title: 'Hidráulica',
    source: 'Fonte de água',
    material: 'Material do tubo',
    materialHelp: 'Um tubo mais liso gasta menos energia.',
    advanced: 'Avançado',
    calculate: 'Calcular',
    saving: 'Salvando…',
    enterField: 'Preencha “%{field}” para continuar',
    checkField: 'Confira “%{field}” para continuar',
  },
  staticHead: {
    open: 'Ajuda para calcular',
    title: 'Calcular a altura geométrica',
    confirm: 'Usar estes valores',
    tooHigh: 'A profundidade e a altura não podem somar mais de %{max}.',
    invalidDrawdown: 'O nível dinâmico deve ficar de 0 a %{max} abaixo do nível estático.',
  },
  fields: {
    staticHeadM: { label: 'Altura geométrica', help: 'Do nível da água à entrada do reservatório.' },
    pipeLengthM: { label: 'Extensão do tubo', help: 'Toda a tubulação, com o trecho dentro do poço.' },
    pipeDiameterMm: { label: 'Diâmetro interno', help: 'Não é a bitola impressa no tubo.' },
    minorLossPct: {
      label: 'Conexões (perdas localizadas)',
      help: 'Atrito extra de curvas e registros. 10% atende à maioria das linhas.',
    },
    efficiency: {
      label: 'Rendimento da motobomba',
      help: 'A parte da energia que de fato eleva a água. Veja a ficha técnica da bomba.',
    },
    derate: {
      label: 'Fator de desempenho dos painéis',
      help: 'A parte da potência nominal que os painéis entregam com calor e poeira. 1 é sem perdas.',
    },
    drawdownM: { label: 'Rebaixamento', help: 'Quanto a água desce durante o bombeamento.' },
    wellYieldM3h: {
      label: 'Vazão do poço',
      help: 'A vazão que o poço sustenta, pelo teste de vazão. Deixe em branco se não souber.',
    },
    outletHeadM: {
      label: 'Pressão na saída',
      help: '0 para reservatório aberto. Para alimentar gotejadores ou aspersores direto, informe a pressão de que precisam.',
    },
    panelWp: {
      label: 'Potência de um painel',
      help: 'Os watts na etiqueta dos painéis que você pode comprar.',
    },
    storageDays: { label: 'Dias de reserva', help: 'Quanto o reservatório deve durar sem sol.' },
    waterDepthM: {
      label: 'Profundidade da água (nível estático)',
      help: 'Do chão até a água, com a bomba desligada.',
    },
    tankHeightM: {
      label: 'Altura da entrada do reservatório',
      help: 'Acima do chão junto à fonte. Inclua o desnível do terreno.',
    },
    pumpingDepthM: { label: 'Nível dinâmico (opcional)', help: 'Do chão até a água, com a bomba ligada.' },
  },
};

export const hydraulicsMessages = { en, es, pt };
