const en = {
  projects: {
    title: 'Projects',
    new: 'New project',
    search: 'Search projects',
    empty: {
      title: 'No projects yet',
      message:
        'Enter the water you need and how high it must go. Get the panels and the pump, with no signal needed.',
    },
    noMatch: { title: 'No matching project', message: 'Try part of its name, its town or its country.' },
    delete: {
      title: 'Delete “%{name}”?',
      message: 'The project will be removed from this phone. This cannot be undone.',
    },
  },
};

const es: typeof en = {
  projects: {
    title: 'Proyectos',
    new: 'Nuevo proyecto',
    search: 'Buscar proyectos',
    empty: {
      title: 'Aún no hay proyectos',
      message:
        'Indique cuánta agua necesita y a qué altura debe subir. Obtenga los paneles y la bomba, sin necesidad de señal.',
    },
    noMatch: {
      title: 'Ningún proyecto coincide',
      message: 'Pruebe con parte del nombre, la localidad o el país.',
    },
    delete: {
      title: '¿Eliminar “%{name}”?',
      message: 'El proyecto se borrará de este teléfono. No se puede deshacer.',
    },
  },
};

const pt: typeof en = {
  projects: {
    title: 'Projetos',
    new: 'Novo projeto',
    search: 'Buscar projetos',
    empty: {
      title: 'Nenhum projeto ainda',
      message:
        'Informe de quanta água precisa e até onde ela deve subir. Veja os painéis e a bomba, mesmo sem sinal.',
    },
    noMatch: { title: 'Nenhum projeto encontrado', message: 'Tente parte do nome, a cidade ou o país.' },
    delete: {
      title: 'Excluir “%{name}”?',
      message: 'O projeto será removido deste celular. Não é possível desfazer.',
    },
  },
};

export const projectsMessages = { en, es, pt };
