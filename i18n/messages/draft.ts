const en = {
  draft: {
    step: 'Step %{step} of %{total}',
    unnamed: 'No name yet',
    discard: 'Discard',
    exit: {
      title: 'Discard changes?',
      message: 'You can also keep what you typed and finish it later from Projects.',
      finishLater: 'Finish later',
      unsavedMessage:
        'The phone could not keep what you typed, so it will be lost if you leave. Cancel to finish it now.',
    },
    finishFirst: 'Finish it first',
    new: {
      title: 'Unfinished project',
      discardTitle: 'Discard the unfinished project “%{name}”?',
      discardUnnamedTitle: 'Discard the unfinished project?',
      discardMessage: 'What you typed in it will be lost. Your saved projects stay as they are.',
    },
    edit: {
      title: 'Unfinished edit',
      discardTitle: 'Discard your changes to “%{name}”?',
      discardUnnamedTitle: 'Discard the unfinished edit?',
      discardMessage: 'The project stays as it was last saved.',
    },
  },
};

const es: typeof en = {
  draft: {
    step: 'Paso %{step} de %{total}',
    unnamed: 'Aún sin nombre',
    discard: 'Descartar',
    exit: {
      title: '¿Descartar los cambios?',
      message: 'También puede conservar lo que escribió y terminarlo después desde Proyectos.',
      finishLater: 'Terminar después',
      unsavedMessage:
        'El teléfono no pudo guardar lo que escribió, y se perderá si sale. Cancele para terminarlo ahora.',
    },
    finishFirst: 'Terminar primero',
    new: {
      title: 'Proyecto sin terminar',
      discardTitle: '¿Descartar el proyecto sin terminar “%{name}”?',
      discardUnnamedTitle: '¿Descartar el proyecto sin terminar?',
      discardMessage: 'Se perderá lo que escribió en él. Sus proyectos guardados no cambian.',
    },
    edit: {
      title: 'Edición sin terminar',
      discardTitle: '¿Descartar los cambios en “%{name}”?',
      discardUnnamedTitle: '¿Descartar la edición sin terminar?',
      discardMessage: 'El proyecto queda como se guardó la última vez.',
    },
  },
};

const pt: typeof en = {
  draft: {
    step: 'Etapa %{step} de %{total}',
    unnamed: 'Ainda sem nome',
    discard: 'Descartar',
    exit: {
      title: 'Descartar as alterações?',
      message: 'Você também pode manter o que digitou e terminar depois em Projetos.',
      finishLater: 'Terminar depois',
      unsavedMessage:
        'O celular não conseguiu guardar o que você digitou, e tudo se perde se você sair. Cancele para terminar agora.',
    },
    finishFirst: 'Terminar primeiro',
    new: {
      title: 'Projeto não concluído',
      discardTitle: 'Descartar o projeto não concluído “%{name}”?',
      discardUnnamedTitle: 'Descartar o projeto não concluído?',
      discardMessage: 'O que você digitou nele será perdido. Seus projetos salvos não mudam.',
    },
    edit: {
      title: 'Edição não concluída',
      discardTitle: 'Descartar as alterações em “%{name}”?',
      discardUnnamedTitle: 'Descartar a edição não concluída?',
      discardMessage: 'O projeto fica como foi salvo da última vez.',
    },
  },
};

export const draftMessages = { en, es, pt };
