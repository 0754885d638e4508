const en = {
  compare: {
    title: 'Compare',
    tabs: { month: 'Design month', irrigation: 'Irrigation' },
    monthIntroduction:
      'The same project, sized for each month. A smaller system costs less, but may supply fewer months.',
    tankIntroduction:
      '%{area} under each method. All three fill a tank; drippers and sprinklers need pressure after it.',
    pump: 'pump %{power}',
    current: 'Current',
    useThis: 'Use this',
    useMonth: 'Use %{month}',
    description: 'Design months',
    cropDescription: 'Design months and irrigation',
    emittersIntroduction:
      '%{area} under each method, each with the pressure that it needs. Furrows need none, and are fed from a tank.',
    automaticNote: 'In each row, Noria chooses the pump and panel count.',
    replacesOwnNote: 'Using one replaces the pump and panel count that you chose.',
    minimumArray: 'min. %{power}',
  },
};

const es: typeof en = {
  compare: {
    title: 'Comparar',
    tabs: { month: 'Mes de diseño', irrigation: 'Riego' },
    monthIntroduction:
      'El mismo proyecto, calculado para cada mes. Un sistema más pequeño cuesta menos, pero puede abastecer menos meses.',
    tankIntroduction:
      '%{area} con cada método. Los tres llenan un tanque; los goteros y aspersores necesitan presión a la salida del tanque.',
    pump: 'bomba de %{power}',
    current: 'Actual',
    useThis: 'Usar esta opción',
    useMonth: 'Usar %{month}',
    description: 'Meses de diseño',
    cropDescription: 'Meses de diseño y riego',
    emittersIntroduction:
      '%{area} con cada método, cada uno con la presión que necesita. Los surcos no necesitan presión y se riegan desde un tanque.',
    automaticNote: 'En cada opción, Noria elige la bomba y la cantidad de paneles.',
    replacesOwnNote: 'Al usar una, se reemplazan la bomba y la cantidad de paneles que eligió.',
    minimumArray: 'mín. %{power}',
  },
};

const pt: typeof en = {
  compare: {
    title: 'Comparar',
    tabs: { month: 'Mês de projeto', irrigation: 'Irrigação' },
    monthIntroduction:
      'O mesmo projeto, dimensionado para cada mês. Um sistema menor custa menos, mas pode atender menos meses.',
    tankIntroduction:
      '%{area} com cada método. Os três enchem um reservatório; gotejadores e aspersores precisam de pressão na saída dele.',
    pump: 'bomba de %{power}',
    current: 'Atual',
    useThis: 'Usar esta opção',
    useMonth: 'Usar %{month}',
    description: 'Meses de projeto',
    cropDescription: 'Meses de projeto e irrigação',
    emittersIntroduction:
      '%{area} com cada método, cada um com a pressão de que precisa. Os sulcos não precisam de pressão e recebem água de um reservatório.',
    automaticNote: 'Em cada opção, o Noria escolhe a bomba e o número de painéis.',
    replacesOwnNote: 'Usar uma delas substitui a bomba e o número de painéis que você escolheu.',
    minimumArray: 'mín. %{power}',
  },
};

export const compareMessages = { en, es, pt };
