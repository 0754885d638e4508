const en = {
  results: {
    title: 'Results',
    array: 'Solar array, minimum',
    edit: 'Edit',
    export: 'Export PDF',
    exporting: 'Exporting…',
    duplicate: 'Duplicate',
    duplicated: 'Copy saved.',
    copySuffix: '(copy)',
    delete: 'Delete project',
  },
  figures: {
    flow: 'Design flow',
    velocity: 'Pipe velocity',
    energy: 'Daily energy',
    dailyWater: 'Daily water',
    waterNeeded: 'Water needed',
    psh: 'Peak sun hours',
    et0: 'Evapotranspiration (ET0)',
    etc: 'Crop water use (ETc)',
    hydraulicPower: 'Hydraulic power',
    pumpPower: 'Pump input power',
  },
  head: {
    total: 'Total dynamic head',
    static: 'Static head',
    drawdown: 'Drawdown',
    outlet: 'Outlet pressure',
    friction: 'Pipe friction',
    minorLoss: 'Fittings (%{percent})',
  },
  pumpClasses: {
    helicalRotor: {
      name: 'Helical rotor pump',
      description: 'Low flow, high lift',
      caption: 'helical rotor pump',
    },
    submersibleCentrifugal: {
      name: 'Submersible centrifugal pump',
      description: 'Works under water',
      caption: 'submersible pump',
    },
    surfaceCentrifugal: {
      name: 'Surface centrifugal pump',
      description: 'Low lift, on the bank',
      caption: 'surface pump',
    },
    outOfRange: {
      name: 'No standard pump',
      description: 'Needs an engineer’s design',
      caption: 'design flow',
    },
  },
  pump: {
    request: 'Ask for a solar pump with its controller and dry-run protection, for',
    dutyPoint: '%{flow} at %{head}',
    suctionNote: 'Keep the pump no more than %{height} above the water.',
    submergedNote: 'This pump sits in the water, not on the bank.',
    openTankNote: 'This system fills a tank. Any pressure for drippers or sprinklers is not included.',
  },
};

const es: typeof en = {
  results: {
    title: 'Resultados',
    array: 'Arreglo solar mínimo',
    edit: 'Editar',
    export: 'Exportar PDF',
    exporting: 'Exportando…',
    duplicate: 'Duplicar',
    duplicated: 'Copia guardada.',
    copySuffix: '(copia)',
    delete: 'Eliminar proyecto',
  },
  figures: {
    flow: 'Caudal de diseño',
    velocity: 'Velocidad en el tubo',
    energy: 'Energía diaria',
    dailyWater: 'Agua por día',
    waterNeeded: 'Agua necesaria',
    psh: 'Horas sol pico',
    et0: 'Evapotranspiración (ET0)',
    etc: 'Consumo del cultivo (ETc)',
    hydraulicPower: 'Potencia hidráulica',
    pumpPower: 'Potencia de entrada de la bomba',
  },
  head: {
    total: 'Carga dinámica total',
    static: 'Carga estática',
    drawdown: 'Abatimiento',
    outlet: 'Presión de salida',
    friction: 'Fricción en el tubo',
    minorLoss: 'Accesorios (%{percent})',
  },
  pumpClasses: {
    helicalRotor: {
      name: 'Bomba de rotor helicoidal',
      description: 'Poco caudal, gran altura',
      caption: 'bomba helicoidal',
    },
    submersibleCentrifugal: {
      name: 'Bomba centrífuga sumergible',
      description: 'Trabaja bajo el agua',
      caption: 'bomba sumergible',
    },
    surfaceCentrifugal: {
      name: 'Bomba centrífuga de superficie',
      description: 'Poca altura, en la orilla',
      caption: 'bomba de superficie',
    },
    outOfRange: {
      name: 'Sin bomba estándar',
      description: 'Requiere un diseño de ingeniería',
      caption: 'caudal de diseño',
    },
  },
  pump: {
    request: 'Pida una bomba solar con su controlador y protección contra marcha en seco, para',
    dutyPoint: '%{flow} a %{head}',
    suctionNote: 'Instale la bomba a no más de %{height} sobre el agua.',
    submergedNote: 'Esta bomba va dentro del agua, no en la orilla.',
    openTankNote: 'Este sistema llena un tanque. No incluye la presión para goteros o aspersores.',
  },
};

const pt: typeof en = {
  results: {
    title: 'Resultados',
    array: 'Arranjo solar mínimo',
    edit: 'Editar',
    export: 'Exportar PDF',
    exporting: 'Exportando…',
    duplicate: 'Duplicar',
    duplicated: 'Cópia salva.',
    copySuffix: '(cópia)',
    delete: 'Excluir projeto',
  },
  figures: {
    flow: 'Vazão de projeto',
    velocity: 'Velocidade no tubo',
    energy: 'Energia diária',
    dailyWater: 'Água por dia',
    waterNeeded: 'Água necessária',
    psh: 'Horas de sol pleno',
    et0: 'Evapotranspiração (ET0)',
    etc: 'Consumo da cultura (ETc)',
    hydraulicPower: 'Potência hidráulica',
    pumpPower: 'Potência de entrada da bomba',
  },
  head: {
    total: 'Altura manométrica total',
    static: 'Altura geométrica',
    drawdown: 'Rebaixamento',
    outlet: 'Pressão na saída',
    friction: 'Perda de carga no tubo',
    minorLoss: 'Conexões (%{percent})',
  },
  pumpClasses: {
    helicalRotor: {
      name: 'Bomba de rotor helicoidal',
      description: 'Baixa vazão, grande altura',
      caption: 'bomba helicoidal',
    },
    submersibleCentrifugal: {
      name: 'Bomba centrífuga submersa',
      description: 'Trabalha dentro da água',
      caption: 'bomba submersa',
    },
    surfaceCentrifugal: {
      name: 'Bomba centrífuga de superfície',
      description: 'Pouca altura, na margem',
      caption: 'bomba de superfície',
    },
    outOfRange: {
      name: 'Sem bomba padrão',
      description: 'Exige projeto de engenharia',
      caption: 'vazão de projeto',
    },
  },
  pump: {
    request: 'Peça uma bomba solar com controlador e proteção contra funcionamento a seco, para',
    dutyPoint: '%{flow} a %{head}',
    suctionNote: 'Instale a bomba no máximo %{height} acima da água.',
    submergedNote: 'Esta bomba fica dentro da água, não na margem.',
    openTankNote:
      'Este sistema enche um reservatório. A pressão para gotejadores ou aspersores não está incluída.',
  },
};

export const resultsMessages = { en, es, pt };
