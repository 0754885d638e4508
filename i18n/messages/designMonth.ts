const en = {
  designMonth: {
    label: 'Design month',
    title: 'Design month: %{month}',
    defaultOption: 'Lowest-sun month (default)',
    glossary:
      'Peak sun hours count a day’s sunshine as hours of full sun. ET0 is the water that grass uses in a day.',
    lowest: {
      help: 'Sizes for the month with the least sun, so a steady demand is met all year.',
      reason: 'The lowest-sun month here',
      month: '%{month} (lowest sun)',
    },
    critical: {
      name: 'Hardest month',
      help: 'Sizes for the month that needs the most water per hour of sun. Best for crops and seasonal use.',
      reason: 'The most water needed per hour of sun',
      month: '%{month} (hardest)',
    },
    fixed: {
      help: 'Sizes for this month only. Other months may fall short.',
      reason: 'The month you chose',
      month: '%{month}',
    },
  },
  criticalMonth: {
    title: '%{critical} is the hardest month',
    message:
      'You need more water for each hour of sun in %{critical} than in %{lowest}. A pump sized for %{lowest} may fall short then.',
    switched: 'You need no water in %{lowest}, so Noria sizes for %{critical}, your hardest month.',
    critical: { title: 'Size for %{critical}', description: '%{volume} · covers all your months' },
    lowest: { title: 'Keep %{lowest}', description: '%{volume} · the lowest-sun month' },
  },
};

const es: typeof en = {
  designMonth: {
    label: 'Mes de diseño',
    title: 'Mes de diseño: %{month}',
    defaultOption: 'Mes con menos sol (por defecto)',
    glossary:
      'Las horas sol pico expresan el sol de un día en horas de sol pleno. La ET0 es el agua que usa el pasto en un día.',
    lowest: {
      help: 'Calcula para el mes con menos sol, para cubrir todo el año una demanda constante.',
      reason: 'El mes con menos sol del lugar',
      month: '%{month} (menos sol)',
    },
    critical: {
      name: 'Mes más exigente',
      help: 'Calcula para el mes que pide más agua por hora de sol. Ideal para cultivos y usos de temporada.',
      reason: 'El que pide más agua por hora de sol',
      month: '%{month} (más exigente)',
    },
    fixed: {
      help: 'Calcula solo para este mes. En otros meses puede faltar agua.',
      reason: 'El mes que usted eligió',
      month: '%{month}',
    },
  },
  criticalMonth: {
    title: 'El mes más exigente es %{critical}',
    message:
      'En %{critical} necesita más agua por hora de sol que en %{lowest}. Una bomba calculada para %{lowest} puede no alcanzar.',
    switched: 'Como no necesita agua en %{lowest}, Noria calcula para %{critical}, su mes más exigente.',
    critical: { title: 'Calcular para %{critical}', description: '%{volume} · cubre todos sus meses' },
    lowest: { title: 'Mantener %{lowest}', description: '%{volume} · el mes con menos sol' },
  },
};

const pt: typeof en = {
  designMonth: {
    label: 'Mês de projeto',
    title: 'Mês de projeto: %{month}',
    defaultOption: 'Mês de menos sol (padrão)',
    glossary:
      'As horas de sol pleno indicam a quantas horas de sol forte equivale o dia. A ET0 é a água que a grama usa em um dia.',
    lowest: {
      help: 'Dimensiona para o mês com menos sol, para atender o ano todo uma demanda constante.',
      reason: 'O mês de menos sol no local',
      month: '%{month} (menos sol)',
    },
    critical: {
      name: 'Mês mais exigente',
      help: 'Dimensiona para o mês que pede mais água por hora de sol. Ideal para culturas e usos sazonais.',
      reason: 'O que pede mais água por hora de sol',
      month: '%{month} (mais exigente)',
    },
    fixed: {
      help: 'Dimensiona só para este mês. Em outros meses pode faltar água.',
      reason: 'O mês que você escolheu',
      month: '%{month}',
    },
  },
  criticalMonth: {
    title: 'O mês mais exigente é %{critical}',
    message:
      'Em %{critical} você precisa de mais água por hora de sol do que em %{lowest}. Uma bomba dimensionada para %{lowest} pode não dar conta.',
    switched:
      'Como você não precisa de água em %{lowest}, o Noria dimensiona para %{critical}, seu mês mais exigente.',
    critical: { title: 'Dimensionar para %{critical}', description: '%{volume} · cobre todos os seus meses' },
    lowest: { title: 'Manter %{lowest}', description: '%{volume} · o mês de menos sol' },
  },
};

export const designMonthMessages = { en, es, pt };
