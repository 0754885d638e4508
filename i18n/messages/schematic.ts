const en = {
  schematic: {
    summary: 'Drawing: solar panels power a pump, which lifts water through a pipe into a tank.',
    staticHead: 'static head',
    pipe: 'pipe length',
    north: 'facing north',
    south: 'facing south',
  },
};

const es: typeof en = {
  schematic: {
    summary: 'Dibujo: los paneles solares alimentan una bomba, que sube el agua por un tubo hasta un tanque.',
    staticHead: 'carga estática',
    pipe: 'largo de tubería',
    north: 'hacia el norte',
    south: 'hacia el sur',
  },
};

const pt: typeof en = {
  schematic: {
    summary:
      'Desenho: os painéis solares alimentam uma bomba, que eleva a água por um tubo até um reservatório.',
    staticHead: 'altura geométrica',
    pipe: 'extensão do tubo',
    north: 'para o norte',
    south: 'para o sul',
  },
};

export const schematicMessages = { en, es, pt };
