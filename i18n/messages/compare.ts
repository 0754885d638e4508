const en = {
  compare: {
    title: 'Compare',
    tabs: { month: 'Design month', irrigation: 'Irrigation' },
    monthIntroduction:
      'The same project, sized for each month. A smaller system costs less, but may supply fewer months.',
    tankIntroduction:
      '%{area}, sized for %{month}. All three fill a tank, with no outlet pressure; sprinklers need extra pressure after it.',
    pressureIntroduction:
      '%{area}, sized for %{month}. All three use the same outlet pressure, %{pressure}; sprinklers need more than drippers.',
    suppliedMonths: {
      one: 'supplies %{supplied} of 1 month',
      other: 'supplies %{supplied} of %{count} months',
    },
    pump: 'pump %{power}',
    current: 'Current',
    useThis: 'Use this',
    useMonth: 'Use %{month}',
  },
};

const es: typeof en = {
  compare: {
    title: 'Comparar',
    tabs: { month: 'Mes de diseño', irrigation: 'Riego' },
    monthIntroduction:
      'El mismo proyecto, calculado para cada mes. Un sistema más pequeño cuesta menos, pero puede abastecer menos meses.',
    tankIntroduction:
      '%{area}, con cálculo para %{month}. Los tres llenan un tanque, sin presión de salida; los aspersores necesitan presión adicional.',
    pressureIntroduction:
      '%{area}, con cálculo para %{month}. Los tres usan la misma presión de salida, %{pressure}; los aspersores necesitan más que los goteros.',
    suppliedMonths: { one: 'abastece %{supplied} de 1 mes', other: 'abastece %{supplied} de %{count} meses' },
    pump: 'bomba de %{power}',
    current: 'Actual',
    useThis: 'Usar esta opción',
    useMonth: 'Usar %{month}',
  },
};

const pt: typeof en = {
  compare: {
    title: 'Comparar',
    tabs: { month: 'Mês de projeto', irrigation: 'Irrigação' },
    monthIntroduction:
      'O mesmo projeto, dimensionado para cada mês. Um sistema menor custa menos, mas pode atender menos meses.',
    tankIntroduction:
      '%{area}, com cálculo para %{month}. Os três enchem um reservatório, sem pressão na saída; aspersores precisam de pressão extra.',
    pressureIntroduction:
      '%{area}, com cálculo para %{month}. Os três usam a mesma pressão na saída, %{pressure}; aspersores precisam de mais que gotejadores.',
    suppliedMonths: { one: 'atende %{supplied} de 1 mês', other: 'atende %{supplied} de %{count} meses' },
    pump: 'bomba de %{power}',
    current: 'Atual',
    useThis: 'Usar esta opção',
    useMonth: 'Usar %{month}',
  },
};

export const compareMessages = { en, es, pt };
