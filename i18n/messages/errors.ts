const en = {
  notFound: {
    action: 'Go to Projects',
    route: { title: 'Page not found', message: 'This link does not lead anywhere in Noria.' },
    project: { title: 'Project not found', message: 'It may have been deleted from this phone.' },
  },
  errors: {
    crash: {
      title: 'Something went wrong',
      message: 'Your saved projects are safe. Try again, or close and reopen Noria.',
    },
    openDatabase: {
      title: 'Could not open your projects',
      message: 'Nothing was deleted. Check that the phone has free space, then try again.',
    },
    newerDatabase: {
      title: 'Update Noria',
      message:
        'A newer version of Noria saved your projects. They are untouched: update the app to open them.',
    },
    listProjects: { title: 'Could not load your projects', message: 'They are still on this phone.' },
    unreadableProjects: {
      one: '1 project could not be read. It is still stored on this phone.',
      other: '%{formattedCount} projects could not be read. They are still stored on this phone.',
    },
    loadProject: { title: 'Could not open this project', message: 'It is still on this phone.' },
    saveProject: {
      title: 'Could not save the project',
      message: 'Your figures are still here. Free some space on the phone, then press Calculate again.',
    },
    reviseProject: {
      title: 'Could not save',
      message: 'The project is unchanged. Free some space on the phone, then try again.',
    },
    deleteProject: { title: 'Could not delete the project', message: 'It is still on this phone.' },
    exportReport: { title: 'Could not export the PDF', message: 'The project is still saved.' },
    exportInProgress: 'Another project’s PDF is still being exported. Try again when it finishes.',
    inputTruncated: 'This text is too long, so its end was cut off. Shorten it.',
    loadRegions: {
      title: 'Could not load the sun data',
      message: 'A new project needs it. Saved projects still open.',
    },
    loadSettings: {
      title: 'Could not load your settings',
      message: 'Until they load, changes to them are not saved.',
    },
    saveSettings: {
      title: 'Could not save your settings',
      message: 'The change applies only until you close Noria.',
    },
    draft: {
      load: 'Your unfinished project could not be read. Your saved projects are not affected.',
      save: 'What you type cannot be kept for later right now. Keep Noria open until you press Calculate.',
      delete: 'The unfinished project could not be removed, so it may appear again.',
    },
    autosave: {
      title: 'Could not save',
      message: 'What you typed is still here. Free some space on the phone, then press Done.',
      discardMessage: 'Your last changes could not be saved, so they will be lost if you leave.',
      invalidMessage: 'A field marked in red cannot be saved as it is. Everything else is saved.',
    },
  },
};

const es: typeof en = {
  notFound: {
    action: 'Ir a Proyectos',
    route: { title: 'Página no encontrada', message: 'Este enlace no lleva a ninguna parte de Noria.' },
    project: {
      title: 'Proyecto no encontrado',
      message: 'Es posible que se haya eliminado de este teléfono.',
    },
  },
  errors: {
    crash: {
      title: 'Algo salió mal',
      message: 'Sus proyectos guardados están a salvo. Reintente, o cierre Noria y vuelva a abrirla.',
    },
    openDatabase: {
      title: 'No se pudieron abrir sus proyectos',
      message: 'No se borró nada. Revise que el teléfono tenga espacio libre y reintente.',
    },
    newerDatabase: {
      title: 'Actualice Noria',
      message:
        'Sus proyectos se guardaron con una versión más nueva de Noria. Están intactos: actualice la app para abrirlos.',
    },
    listProjects: { title: 'No se pudieron cargar sus proyectos', message: 'Siguen en este teléfono.' },
    unreadableProjects: {
      one: 'No se pudo leer 1 proyecto. Sigue guardado en este teléfono.',
      other: 'No se pudieron leer %{formattedCount} proyectos. Siguen guardados en este teléfono.',
    },
    loadProject: { title: 'No se pudo abrir este proyecto', message: 'Sigue en este teléfono.' },
    saveProject: {
      title: 'No se pudo guardar el proyecto',
      message: 'Sus datos siguen aquí. Libere espacio en el teléfono y vuelva a tocar Calcular.',
    },
    reviseProject: {
      title: 'No se pudo guardar',
      message: 'El proyecto no cambió. Libere espacio en el teléfono y reintente.',
    },
    deleteProject: { title: 'No se pudo eliminar el proyecto', message: 'Sigue en este teléfono.' },
    exportReport: { title: 'No se pudo exportar el PDF', message: 'El proyecto sigue guardado.' },
    exportInProgress: 'Aún se está exportando el PDF de otro proyecto. Reintente cuando termine.',
    inputTruncated: 'El texto es demasiado largo y se cortó el final. Acórtelo.',
    loadRegions: {
      title: 'No se pudieron cargar los datos solares',
      message: 'Hacen falta para un proyecto nuevo. Los proyectos guardados se abren igual.',
    },
    loadSettings: {
      title: 'No se pudieron cargar sus ajustes',
      message: 'Hasta que se carguen, no se guardarán los cambios que les haga.',
    },
    saveSettings: {
      title: 'No se pudieron guardar sus ajustes',
      message: 'El cambio solo vale hasta que cierre Noria.',
    },
    draft: {
      load: 'No se pudo leer su proyecto sin terminar. Sus proyectos guardados no se ven afectados.',
      save: 'Por ahora no se puede conservar lo que escribe. No cierre Noria hasta tocar Calcular.',
      delete: 'No se pudo quitar el proyecto sin terminar, así que podría volver a aparecer.',
    },
    autosave: {
      title: 'No se pudo guardar',
      message: 'Lo que escribió sigue aquí. Libere espacio en el teléfono y toque Listo.',
      discardMessage: 'Sus últimos cambios no se pudieron guardar y se perderán si sale.',
      invalidMessage: 'Un campo marcado en rojo no se puede guardar así. Todo lo demás está guardado.',
    },
  },
};

const pt: typeof en = {
  notFound: {
    action: 'Ir para Projetos',
    route: { title: 'Página não encontrada', message: 'Este link não leva a nenhuma tela do Noria.' },
    project: { title: 'Projeto não encontrado', message: 'Ele pode ter sido excluído deste celular.' },
  },
  errors: {
    crash: {
      title: 'Algo deu errado',
      message: 'Seus projetos salvos estão seguros. Tente de novo, ou feche e reabra o Noria.',
    },
    openDatabase: {
      title: 'Não foi possível abrir seus projetos',
      message: 'Nada foi apagado. Veja se o celular tem espaço livre e tente de novo.',
    },
    newerDatabase: {
      title: 'Atualize o Noria',
      message:
        'Seus projetos foram salvos por uma versão mais nova do Noria. Eles estão intactos: atualize o app para abri-los.',
    },
    listProjects: {
      title: 'Não foi possível carregar seus projetos',
      message: 'Eles continuam neste celular.',
    },
    unreadableProjects: {
      one: 'Não foi possível ler 1 projeto. Ele continua salvo neste celular.',
      other: 'Não foi possível ler %{formattedCount} projetos. Eles continuam salvos neste celular.',
    },
    loadProject: { title: 'Não foi possível abrir este projeto', message: 'Ele continua neste celular.' },
    saveProject: {
      title: 'Não foi possível salvar o projeto',
      message: 'Seus dados continuam aqui. Libere espaço no celular e toque de novo em Calcular.',
    },
    reviseProject: {
      title: 'Não foi possível salvar',
      message: 'O projeto não mudou. Libere espaço no celular e tente de novo.',
    },
    deleteProject: { title: 'Não foi possível excluir o projeto', message: 'Ele continua neste celular.' },
    exportReport: { title: 'Não foi possível exportar o PDF', message: 'O projeto continua salvo.' },
    exportInProgress: 'O PDF de outro projeto ainda está sendo exportado. Tente de novo quando terminar.',
    inputTruncated: 'O texto é longo demais e o final foi cortado. Encurte-o.',
    loadRegions: {
      title: 'Não foi possível carregar os dados solares',
      message: 'Eles são necessários para um projeto novo. Os projetos salvos abrem normalmente.',
    },
    loadSettings: {
      title: 'Não foi possível carregar seus ajustes',
      message: 'Até que carreguem, as mudanças neles não são salvas.',
    },
    saveSettings: {
      title: 'Não foi possível salvar seus ajustes',
      message: 'A mudança só vale até você fechar o Noria.',
    },
    draft: {
      load: 'Não foi possível ler seu projeto não concluído. Seus projetos salvos não foram afetados.',
      save: 'No momento não é possível guardar o que você digita. Não feche o Noria até tocar em Calcular.',
      delete: 'Não foi possível remover o projeto não concluído, então ele pode reaparecer.',
    },
    autosave: {
      title: 'Não foi possível salvar',
      message: 'O que você digitou continua aqui. Libere espaço no celular e toque em Pronto.',
      discardMessage: 'Suas últimas alterações não foram salvas e serão perdidas se você sair.',
      invalidMessage: 'Um campo marcado em vermelho não pode ser salvo assim. Todo o resto está salvo.',
    },
  },
};

export const errorsMessages = { en, es, pt };
