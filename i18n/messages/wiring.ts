const en = {
  wiring: {
    title: 'Wiring',
    description: 'Cable size and panel strings',
    disclaimer:
      'Local electrical rules and the maker’s manual come first. Have an electrician fit the earthing and a DC isolator.',
    circuits: { dc: 'DC', singlePhase: 'Single-phase', threePhase: 'Three-phase' },
    stale: {
      title: 'Check the wiring figures',
      message: 'The pump, the panels or the site changed after these figures were entered.',
      confirm: 'I have checked them',
    },
  },
  cable: {
    title: 'Pump cable',
    placeholder: 'Enter the motor’s voltage to get the cable size.',
    size: '%{size} copper',
    sizeWithAlternative: '%{size} copper (or %{alternative})',
    drop: 'loses %{percent} of the voltage',
    none: {
      title: 'No cable size will do',
      message:
        'No standard size carries %{current} over %{length} and loses %{percent} of the voltage or less. A motor with a higher voltage draws less current.',
    },
    smallMotor:
      'The pump needs about %{power}, more than this motor. Check the motor’s power, or the cable may be too thin.',
    tooShort: 'The pump hangs at %{depth}, deeper than this cable reaches.',
    motor: 'Motor',
    check: 'Check the cable',
    shorterThanLift: 'This cable is shorter than the lift of %{depth}. Check that it reaches the pump.',
  },
  strings: {
    title: 'Panel strings',
    placeholder:
      'Enter the voltages on the labels of the panel and the controller to see how to connect the panels.',
    layout: { one: '1 string of %{panels}', other: '%{formattedCount} strings of %{panels}' },
    voltages: 'Up to %{cold} on a cold morning, about %{hot} when hot',
    parallelNote: 'Parallel strings add their currents. Check that the controller accepts the sum.',
    fuseNote: 'Fit a fuse on each string.',
    noLayout: {
      title: 'No safe way to connect %{panels}',
      message: 'Equal strings would fall outside the controller’s %{min} to %{max}. It works with %{panels}.',
      use: 'Use %{panels}',
    },
    mismatch: {
      title: 'These panels do not suit this controller',
      message:
        'Each panel gives up to %{cold} when cold and about %{hot} when hot, so no string stays between %{min} and %{max}. Choose other panels or another controller.',
    },
    invertedRange: 'This must be above the lowest voltage.',
    controller: 'Controller',
    drawing: 'Drawing: %{layout}, connected to the controller and the pump.',
    lowVoltage:
      'An AC motor of %{motor} needs about %{required} from the panels to reach full speed, unless the controller boosts the voltage.',
    check: 'Check the string voltage',
  },
  fields: {
    motorVoltageV: { label: 'Voltage', help: 'The voltage on the motor’s label.' },
    motorPowerKw: { label: 'Power', help: 'The most power that the motor draws, in watts.' },
    cableLengthM: { label: 'Length', help: 'From the controller down to the pump.' },
    panelVocV: { label: 'Panel Voc', help: 'The open-circuit voltage, on the panel’s label.' },
    minVoltageV: { label: 'Controller min.', help: 'The lowest panel voltage that it works with.' },
    maxVoltageV: { label: 'Controller max.', help: 'Any panel voltage above this destroys it.' },
    minDesignTemperatureC: {
      label: 'Coldest morning',
      help: 'Cold raises a panel’s voltage. Change this if you know the record low here.',
    },
  },
};

const es: typeof en = {
  wiring: {
    title: 'Cableado',
    description: 'Calibre del cable y cadenas de paneles',
    disclaimer:
      'Las normas eléctricas locales y el manual del fabricante tienen prioridad. Un electricista debe instalar la puesta a tierra y un seccionador de CC.',
    circuits: { dc: 'CC', singlePhase: 'Monofásico', threePhase: 'Trifásico' },
    stale: {
      title: 'Revise los datos del cableado',
      message: 'La bomba, los paneles o el sitio cambiaron después de que se ingresaron estos datos.',
      confirm: 'Ya los revisé',
    },
  },
  cable: {
    title: 'Cable de la bomba',
    placeholder: 'Ingrese el voltaje del motor para obtener el calibre del cable.',
    size: 'Cobre de %{size}',
    sizeWithAlternative: 'Cobre de %{size} (o %{alternative})',
    drop: 'caída de voltaje de %{percent}',
    none: {
      title: 'Ningún calibre sirve',
      message:
        'Ningún calibre estándar conduce %{current} a lo largo de %{length} con una caída de voltaje de %{percent} o menos. Un motor de mayor voltaje consume menos corriente.',
    },
    smallMotor:
      'La bomba necesita unos %{power}, más que este motor. Revise la potencia del motor, o el cable puede quedar muy delgado.',
    tooShort: 'La bomba queda a %{depth} de profundidad, más de lo que alcanza este cable.',
    motor: 'Motor',
    check: 'Revise el cable',
    shorterThanLift: 'Este cable es más corto que el desnivel de %{depth}. Revise que llegue hasta la bomba.',
  },
  strings: {
    title: 'Cadenas de paneles',
    placeholder:
      'Ingrese los voltajes de las etiquetas del panel y del controlador para ver cómo conectar los paneles.',
    layout: { one: '1 cadena de %{panels}', other: '%{formattedCount} cadenas de %{panels}' },
    voltages: 'Hasta %{cold} en una mañana fría, unos %{hot} con calor',
    parallelNote: 'Las cadenas en paralelo suman sus corrientes. Revise que el controlador admita la suma.',
    fuseNote: 'Instale un fusible en cada cadena.',
    noLayout: {
      title: 'No hay forma segura de conectar %{panels}',
      message:
        'Con cadenas iguales, el voltaje queda fuera del rango del controlador, de %{min} a %{max}. Funciona con %{panels}.',
      use: 'Usar %{panels}',
    },
    mismatch: {
      title: 'Estos paneles no sirven para este controlador',
      message:
        'Cada panel da hasta %{cold} en frío y unos %{hot} con calor, así que ninguna cadena se mantiene entre %{min} y %{max}. Elija otros paneles u otro controlador.',
    },
    invertedRange: 'Debe ser mayor que el voltaje mínimo.',
    controller: 'Controlador',
    drawing: 'Dibujo: %{layout}, con conexión al controlador y a la bomba.',
    lowVoltage:
      'Un motor de CA de %{motor} necesita unos %{required} de los paneles para llegar a plena velocidad, salvo que el controlador eleve el voltaje.',
    check: 'Revise el voltaje de las cadenas',
  },
  fields: {
    motorVoltageV: { label: 'Voltaje', help: 'El voltaje de la placa del motor.' },
    motorPowerKw: { label: 'Potencia', help: 'La potencia máxima que consume el motor, en watts.' },
    cableLengthM: { label: 'Largo', help: 'Desde el controlador hasta la bomba.' },
    panelVocV: { label: 'Voc del panel', help: 'El voltaje de circuito abierto, en la etiqueta del panel.' },
    minVoltageV: { label: 'Controlador, mín.', help: 'El menor voltaje de paneles con el que funciona.' },
    maxVoltageV: {
      label: 'Controlador, máx.',
      help: 'Si los paneles superan este voltaje, el controlador se quema.',
    },
    minDesignTemperatureC: {
      label: 'Mañana más fría',
      help: 'El frío sube el voltaje del panel. Cambie este valor si conoce la mínima histórica del lugar.',
    },
  },
};

const pt: typeof en = {
  wiring: {
    title: 'Ligação elétrica',
    description: 'Bitola do cabo e strings de painéis',
    disclaimer:
      'As normas elétricas locais e o manual do fabricante têm prioridade. Um eletricista deve instalar o aterramento e uma chave seccionadora CC.',
    circuits: { dc: 'CC', singlePhase: 'Monofásico', threePhase: 'Trifásico' },
    stale: {
      title: 'Confira os dados da ligação',
      message: 'A bomba, os painéis ou o local mudaram depois que estes dados foram informados.',
      confirm: 'Já conferi',
    },
  },
  cable: {
    title: 'Cabo da bomba',
    placeholder: 'Informe a tensão do motor para obter a bitola do cabo.',
    size: 'Cobre de %{size}',
    sizeWithAlternative: 'Cobre de %{size} (ou %{alternative})',
    drop: 'queda de tensão de %{percent}',
    none: {
      title: 'Nenhuma bitola serve',
      message:
        'Nenhuma bitola padrão conduz %{current} por %{length} com queda de tensão de até %{percent}. Um motor de tensão mais alta puxa menos corrente.',
    },
    smallMotor:
      'A bomba precisa de cerca de %{power}, mais que este motor. Confira a potência do motor, ou o cabo pode ficar fino demais.',
    tooShort: 'A bomba fica a %{depth} de profundidade, mais do que este cabo alcança.',
    motor: 'Motor',
    check: 'Confira o cabo',
    shorterThanLift: 'Este cabo é mais curto que o desnível de %{depth}. Confira se ele chega até a bomba.',
  },
  strings: {
    title: 'Strings de painéis',
    placeholder:
      'Informe as tensões das etiquetas do painel e do controlador para ver como ligar os painéis.',
    layout: { one: '1 string de %{panels}', other: '%{formattedCount} strings de %{panels}' },
    voltages: 'Até %{cold} em uma manhã fria, cerca de %{hot} no calor',
    parallelNote: 'Strings em paralelo somam suas correntes. Confira se o controlador aceita a soma.',
    fuseNote: 'Instale um fusível em cada string.',
    noLayout: {
      title: 'Não há como ligar %{panels} com segurança',
      message:
        'Com strings iguais, a tensão fica fora da faixa do controlador, de %{min} a %{max}. Funciona com %{panels}.',
      use: 'Usar %{panels}',
    },
    mismatch: {
      title: 'Estes painéis não servem para este controlador',
      message:
        'Cada painel dá até %{cold} no frio e cerca de %{hot} no calor, então nenhuma string fica entre %{min} e %{max}. Escolha outros painéis ou outro controlador.',
    },
    invertedRange: 'Deve ser maior que a tensão mínima.',
    controller: 'Controlador',
    drawing: 'Desenho: %{layout}, com ligação ao controlador e à bomba.',
    lowVoltage:
      'Um motor CA de %{motor} precisa de cerca de %{required} dos painéis para atingir a rotação máxima, a menos que o controlador eleve a tensão.',
    check: 'Confira a tensão das strings',
  },
  fields: {
    motorVoltageV: { label: 'Tensão', help: 'A tensão na placa do motor.' },
    motorPowerKw: { label: 'Potência', help: 'A potência máxima que o motor consome, em watts.' },
    cableLengthM: { label: 'Comprimento', help: 'Do controlador até a bomba.' },
    panelVocV: { label: 'Voc do painel', help: 'A tensão de circuito aberto, na etiqueta do painel.' },
    minVoltageV: { label: 'Controlador, mín.', help: 'A menor tensão dos painéis com que ele funciona.' },
    maxVoltageV: {
      label: 'Controlador, máx.',
      help: 'Se os painéis passarem desta tensão, o controlador queima.',
    },
    minDesignTemperatureC: {
      label: 'Manhã mais fria',
      help: 'O frio aumenta a tensão do painel. Altere se souber a mínima histórica do local.',
    },
  },
};

export const wiringMessages = { en, es, pt };
