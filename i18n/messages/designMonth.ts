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
      help: 'Sizes for the month that needs the most water per hour of sun. Best for crops.',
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
    message: 'A system sized for %{lowest} would give this crop only %{percent} of its water in %{critical}.',
    switched: 'You do not irrigate in %{lowest}, so Noria sizes for %{critical}, your hardest month.',
    critical: { title: 'Size for %{critical}', description: 'Covers all your months' },
    lowest: { title: 'Keep %{lowest}', description: 'The lowest-sun month' },
  },
};

const es: typeof en = {
  designMonth: {
    label: 'Mes de diseño',
    title: 'Mes de diseño: %{month}',
    defaultOption: 'Mes con menos sol (por defecto)',
    glossary:
      'Las horas sol pico cuentan el sol de un día como horas de sol pleno. La ET0 es el agua que usa el pasto en un día.',
    lowest: {
      help: 'Calcula para el mes con menos sol, para cubrir todo el año una demanda constante.',
      reason: 'El mes con menos sol del lugar',
      month: '%{month} (menos sol)',
    },
    critical: {
      name: 'Mes más exigente',
      help: 'Calcula para el mes que pide más agua por hora de sol. Ideal para cultivos.',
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
      'Un sistema calculado para %{lowest} le daría a este cultivo solo el %{percent} del agua que necesita en %{critical}.',
    switched: 'Como no riega en %{lowest}, Noria calcula para %{critical}, su mes más exigente.',
    critical: { title: 'Calcular para %{critical}', description: 'Cubre toda la temporada' },
    lowest: { title: 'Mantener %{lowest}', description: 'El mes con menos sol' },
  },
};

const pt: typeof en = {
  designMonth: {
    label: 'Mês de projeto',
    title: 'Mês de projeto: %{month}',
    defaultOption: 'Mês de menos sol (padrão)',
    glossary:
      'As horas de sol pleno somam o sol de um dia como se fosse sempre forte. A ET0 é a água que a grama usa em um dia.',
    lowest: {
      help: 'Dimensiona para o mês com menos sol, para atender o ano todo uma demanda constante.',
      reason: 'O mês de menos sol no local',
      month: '%{month} (menos sol)',
    },
    critical: {
      name: 'Mês mais exigente',
      help: 'Dimensiona para o mês que pede mais água por hora de sol. Ideal para culturas.',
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
      'Um sistema dimensionado para %{lowest} daria a esta cultura só %{percent} da água de que ela precisa em %{critical}.',
    switched:
      'Como você não irriga em %{lowest}, o Noria dimensiona para %{critical}, seu mês mais exigente.',
    critical: { title: 'Dimensionar para %{critical}', description: 'Cobre toda a safra' },
    lowest: { title: 'Manter %{lowest}', description: 'O mês de menos sol' },
  },
};

export const designMonthMessages = { en, es, pt };
