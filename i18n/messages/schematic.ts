const en = {
  schematic: {
    summary: 'Drawing: solar panels power a pump, which lifts water through a pipe into a tank.',
    staticHead: 'static head',
    pipe: 'pipe length',
    north: 'facing north',
    south: 'facing south',
    fieldSummary: 'Drawing: solar panels power a pump, which sends water through a pipe to a field.',
    waterDepth: 'water at %{depth}',
    pumpingDepth: 'pumping: %{depth}',
    pumpDepth: 'pump at %{depth}',
  },
};

const es: typeof en = {
  schematic: {
    summary: 'Dibujo: los paneles solares alimentan una bomba, que sube el agua por un tubo hasta un tanque.',
    staticHead: 'carga estática',
    pipe: 'largo de tubería',
    north: 'hacia el norte',
    south: 'hacia el sur',
    fieldSummary:
      'Dibujo: los paneles solares alimentan una bomba, que envía el agua por un tubo hasta una parcela.',
    waterDepth: 'agua a %{depth}',
    pumpingDepth: 'dinámico: %{depth}',
    pumpDepth: 'bomba a %{depth}',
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
    fieldSummary:
      'Desenho: os painéis solares alimentam uma bomba, que leva a água por um tubo até uma lavoura.',
    waterDepth: 'água a %{depth}',
    pumpingDepth: 'dinâmico: %{depth}',
    pumpDepth: 'bomba a %{depth}',
  },
};

export const schematicMessages = { en, es, pt };
