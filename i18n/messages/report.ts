const en = {
  report: {
    title: 'Solar pump sizing',
    preparedBy: 'Prepared by',
    minimumArray: 'Minimum array %{wp} (%{kwp})',
    system: 'System',
    designPoint: 'Design point',
    calculation: 'Calculation details',
    inputs: 'Inputs',
    coordinates: 'Latitude; longitude',
    roundedUp: 'rounded up to a multiple of 10 Wp',
    monthly: 'Month by month',
    formulas: 'Formulas',
    formulaUnits:
      'The formulas take V in m³/day, Q in m³/h, ET0 in mm/day, A in ha, w in L/day, power in kW, and d, L and heads in m. PSH is peak sun hours, η an efficiency, k the fittings share and F the array derate.',
    simulation:
      'Each month is simulated as five days, from overcast to clear, on tilted panels and with a pump that stalls in weak sun. An automatic panel count aims at 110% of the demand. Under lasting overcast the real supply can be well below these figures.',
    sources: 'Sources',
    footer: 'Sun and weather: NASA POWER. Evapotranspiration: FAO-56. Made with Noria.',
    pumpingHours: '%{hours} of pumping',
    flowSources: { wellYield: 'the source’s yield', equipment: 'the chosen pump’s flow' },
    heatAllowance: '“Needed” includes the animals’ extra drinking in months above 20 °C.',
  },
};

const es: typeof en = {
  report: {
    title: 'Dimensionamiento de bombeo solar',
    preparedBy: 'Elaborado por',
    minimumArray: 'Arreglo mínimo: %{wp} (%{kwp})',
    system: 'Sistema',
    designPoint: 'Punto de diseño',
    calculation: 'Memoria de cálculo',
    inputs: 'Datos de entrada',
    coordinates: 'Latitud; longitud',
    roundedUp: 'redondeado hacia arriba, de 10 en 10 Wp',
    monthly: 'Mes a mes',
    formulas: 'Fórmulas',
    formulaUnits:
      'Las fórmulas usan V en m³/día, Q en m³/h, ET0 en mm/día, A en ha, w en L/día, potencias en kW, y d, L y cargas en m. PSH son las horas sol pico, η una eficiencia, k la fracción por accesorios y F el factor de rendimiento de los paneles.',
    simulation:
      'Cada mes se simula con cinco días, de nublado a despejado, con paneles inclinados y una bomba que se detiene con poco sol. La cantidad automática de paneles busca el 110% de la demanda. Con nubosidad persistente, el volumen real puede ser mucho menor.',
    sources: 'Fuentes',
    footer: 'Sol y clima: NASA POWER. Evapotranspiración: FAO-56. Hecho con Noria.',
    pumpingHours: '%{hours} de bombeo',
    flowSources: { wellYield: 'el caudal de la fuente', equipment: 'el caudal de la bomba elegida' },
    heatAllowance: '“Necesaria” incluye el consumo adicional de los animales en los meses de más de 20 °C.',
  },
};

const pt: typeof en = {
  report: {
    title: 'Dimensionamento de bombeamento solar',
    preparedBy: 'Elaborado por',
    minimumArray: 'Arranjo mínimo: %{wp} (%{kwp})',
    system: 'Sistema',
    designPoint: 'Ponto de projeto',
    calculation: 'Memória de cálculo',
    inputs: 'Dados de entrada',
    coordinates: 'Latitude; longitude',
    roundedUp: 'arredondado para cima, de 10 em 10 Wp',
    monthly: 'Mês a mês',
    formulas: 'Fórmulas',
    formulaUnits:
      'As fórmulas usam V em m³/dia, Q em m³/h, ET0 em mm/dia, A em ha, w em L/dia, potências em kW, e d, L e alturas em m. PSH são as horas de sol pleno, η um rendimento, k a fração das conexões e F o fator de desempenho dos painéis.',
    simulation:
      'Cada mês é simulado com cinco dias, de nublado a ensolarado, com painéis inclinados e uma bomba que para com sol fraco. O número automático de painéis busca 110% da demanda. Com nebulosidade persistente, o volume real pode ser bem menor.',
    sources: 'Fontes',
    footer: 'Sol e clima: NASA POWER. Evapotranspiração: FAO-56. Feito com o Noria.',
    pumpingHours: '%{hours} de bombeamento',
    flowSources: { wellYield: 'a vazão da fonte', equipment: 'a vazão da bomba escolhida' },
    heatAllowance: '“Necessária” inclui o que os animais bebem a mais nos meses acima de 20 °C.',
  },
};

export const reportMessages = { en, es, pt };
