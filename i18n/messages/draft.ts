const en = {
  draft: {
    step: 'Step %{step} of %{total}',
    unfinished: 'Unfinished project',
    unnamed: 'No name yet',
    discard: 'Discard',
    exit: {
      title: 'Discard changes?',
      message: 'You can also keep what you typed and finish it later from Projects.',
      finishLater: 'Finish later',
    },
    discardUnfinished: {
      continue: 'Finish it first',
      title: 'Discard the unfinished project?',
      message: 'What you typed in it will be lost. Your saved projects stay as they are.',
    },
  },
};

const es: typeof en = {
  draft: {
    step: 'Paso %{step} de %{total}',
    unfinished: 'Proyecto sin terminar',
    unnamed: 'Aún sin nombre',
    discard: 'Descartar',
    exit: {
      title: '¿Descartar los cambios?',
      message: 'También puede conservar lo que escribió y terminarlo después desde Proyectos.',
      finishLater: 'Terminar después',
    },
    discardUnfinished: {
      continue: 'Terminarlo primero',
      title: '¿Descartar el proyecto sin terminar?',
      message: 'Se perderá lo que escribió en él. Sus proyectos guardados no cambian.',
    },
  },
};

const pt: typeof en = {
  draft: {
    step: 'Etapa %{step} de %{total}',
    unfinished: 'Projeto não concluído',
    unnamed: 'Ainda sem nome',
    discard: 'Descartar',
    exit: {
      title: 'Descartar as alterações?',
      message: 'Você também pode manter o que digitou e terminar depois em Projetos.',
      finishLater: 'Terminar depois',
    },
    discardUnfinished: {
      continue: 'Concluí-lo primeiro',
      title: 'Descartar o projeto não concluído?',
      message: 'O que você digitou nele será perdido. Seus projetos salvos não mudam.',
    },
  },
};

export const draftMessages = { en, es, pt };
