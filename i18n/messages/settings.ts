const en = {
  settings: {
    title: 'Settings',
    language: 'Language',
    units: 'Units',
    reports: 'Reports',
    about: 'About',
    privacy: { title: 'Privacy', description: 'No account. Noria collects nothing.' },
  },
  unitSystems: {
    metric: { name: 'Metric', note: 'Metres, millimetres, cubic metres, hectares and bar.' },
    us: { name: 'US', note: 'Feet, inches, US gallons, acres and psi.' },
  },
  reportAuthor: {
    title: 'Your details',
    description: 'Name and phone printed on each PDF',
    help: 'Both are optional. They are printed at the top of each PDF, so your client knows who to call.',
    businessName: 'Business name',
    phone: 'Phone',
  },
  errorLog: {
    title: 'Error log',
    description: 'Technical details of recent failures',
    help: 'If you ask for help, include a screenshot of this. Noria does not send it to anyone.',
    empty: 'No errors have been recorded on this phone.',
    unreadable: 'Could not read the error log.',
  },
};

const es: typeof en = {
  settings: {
    title: 'Ajustes',
    language: 'Idioma',
    units: 'Unidades',
    reports: 'Informes',
    about: 'Acerca de',
    privacy: { title: 'Privacidad', description: 'Sin cuenta. Noria no recopila ningún dato.' },
  },
  unitSystems: {
    metric: { name: 'Métricas', note: 'Metros, milímetros, metros cúbicos, hectáreas y bar.' },
    us: { name: 'EE. UU.', note: 'Pies, pulgadas, galones de EE. UU., acres y psi.' },
  },
  reportAuthor: {
    title: 'Sus datos',
    description: 'Nombre y teléfono que salen en cada PDF',
    help: 'Ambos son opcionales. Salen en la parte superior de cada PDF, para que su cliente sepa a quién llamar.',
    businessName: 'Nombre de la empresa',
    phone: 'Teléfono',
  },
  errorLog: {
    title: 'Registro de errores',
    description: 'Detalles técnicos de las fallas recientes',
    help: 'Si pide ayuda, incluya una captura de esta pantalla. Noria no envía el registro a nadie.',
    empty: 'No se han registrado errores en este teléfono.',
    unreadable: 'No se pudo leer el registro de errores.',
  },
};

const pt: typeof en = {
  settings: {
    title: 'Ajustes',
    language: 'Idioma',
    units: 'Unidades',
    reports: 'Relatórios',
    about: 'Sobre',
    privacy: { title: 'Privacidade', description: 'Sem conta. O Noria não coleta nenhum dado.' },
  },
  unitSystems: {
    metric: { name: 'Métricas', note: 'Metros, milímetros, metros cúbicos, hectares e bar.' },
    us: { name: 'EUA', note: 'Pés, polegadas, galões americanos, acres e psi.' },
  },
  reportAuthor: {
    title: 'Seus dados',
    description: 'Nome e telefone impressos em cada PDF',
    help: 'Os dois são opcionais. Eles saem no topo de cada PDF, para o cliente saber para quem ligar.',
    businessName: 'Nome da empresa',
    phone: 'Telefone',
  },
  errorLog: {
    title: 'Registro de erros',
    description: 'Detalhes técnicos das falhas recentes',
    help: 'Se pedir ajuda, inclua uma captura desta tela. O Noria não envia o registro a ninguém.',
    empty: 'Nenhum erro foi registrado neste celular.',
    unreadable: 'Não foi possível ler o registro de erros.',
  },
};

export const settingsMessages = { en, es, pt };
