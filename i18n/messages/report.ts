const en = {
  report: {
    title: 'Solar pump sizing',
    preparedBy: 'Prepared by',
    panels: 'Solar panels to install',
    minimumArray: 'Minimum array %{wp} (%{kwp})',
    system: 'System',
    designPoint: 'Design point',
    installation: 'Installation',
    calculation: 'Calculation details',
    inputs: 'Inputs',
    coordinates: 'Latitude; longitude',
    irrigationMonths: 'Months',
    roundedUp: 'rounded up to a multiple of 10 Wp',
    monthly: 'Month by month',
    formulas: 'Formulas',
    formulaUnits:
      'The formulas take V in m³/day, Q in m³/h, ET0 in mm/day, A in ha, w in L/day, power in kW, and d, L and heads in m. PSH is peak sun hours, η an efficiency, k the fittings share and F the array derate.',
    simulation:
      'The panel count comes from simulating five days of each month, from overcast to clear, on tilted panels and with a pump that stalls below a quarter of its power. It aims at 110% of the demand. Under lasting overcast the real supply can be well below these figures.',
    sources: 'Sources',
    footer: 'Sun and weather: NASA POWER. Evapotranspiration: FAO-56. Made with Noria.',
  },
};

const es: typeof en = {
  report: {
    title: 'Dimensionamiento de bombeo solar',
    preparedBy: 'Elaborado por',
    panels: 'Paneles solares a instalar',
    minimumArray: 'Arreglo mínimo: %{wp} (%{kwp})',
    system: 'Sistema',
    designPoint: 'Punto de diseño',
    installation: 'Instalación',
    calculation: 'Memoria de cálculo',
    inputs: 'Datos de entrada',
    coordinates: 'Latitud; longitud',
    irrigationMonths: 'Meses',
    roundedUp: 'redondeado hacia arriba, de 10 en 10 Wp',
    monthly: 'Mes a mes',
    formulas: 'Fórmulas',
    formulaUnits:
      'Las fórmulas usan V en m³/día, Q en m³/h, ET0 en mm/día, A en ha, w en L/día, potencias en kW, y d, L y cargas en m. PSH son las horas sol pico, η una eficiencia, k la fracción por accesorios y F el factor de rendimiento de los paneles.',
    simulation:
      'El número de paneles resulta de simular cinco días de cada mes, de nublado a despejado, con paneles inclinados y una bomba que se detiene por debajo de un cuarto de su potencia. La meta es el 110% de la demanda. Con nubosidad persistente, el volumen bombeado puede ser mucho menor.',
    sources: 'Fuentes',
    footer: 'Sol y clima: NASA POWER. Evapotranspiración: FAO-56. Hecho con Noria.',
  },
};

const pt: typeof en = {
  report: {
    title: 'Dimensionamento de bombeamento solar',
    preparedBy: 'Elaborado por',
    panels: 'Painéis solares a instalar',
    minimumArray: 'Arranjo mínimo: %{wp} (%{kwp})',
    system: 'Sistema',
    designPoint: 'Ponto de projeto',
    installation: 'Instalação',
    calculation: 'Memória de cálculo',
    inputs: 'Dados de entrada',
    coordinates: 'Latitude; longitude',
    irrigationMonths: 'Meses',
    roundedUp: 'arredondado para cima, de 10 em 10 Wp',
    monthly: 'Mês a mês',
    formulas: 'Fórmulas',
    formulaUnits:
      'As fórmulas usam V em m³/dia, Q em m³/h, ET0 em mm/dia, A em ha, w em L/dia, potências em kW, e d, L e alturas em m. PSH são as horas de sol pleno, η um rendimento, k a fração das conexões e F o fator de desempenho dos painéis.',
    simulation:
      'O número de painéis vem da simulação de cinco dias de cada mês, de nublado a ensolarado, com painéis inclinados e uma bomba que desliga abaixo de um quarto da potência. A meta é 110% da demanda. Com nebulosidade persistente, o volume bombeado pode ser bem menor.',
    sources: 'Fontes',
    footer: 'Sol e clima: NASA POWER. Evapotranspiração: FAO-56. Feito com o Noria.',
  },
};

export const reportMessages = { en, es, pt };
