const en = {
  warnings: {
    outsidePreliminaryRange: {
      title: 'Outside preliminary range',
      message:
        '%{flow} at %{head} is beyond standard solar pumps. Do not buy on these figures: check what you entered, or ask an engineer.',
    },
    pipeOverpressure: {
      title: 'This pipe could burst',
      message: 'Rated for %{rating}, it would carry %{pressure}.',
      unratedMessage: 'It needs a pressure rating above %{pressure}. Check the rating printed on it.',
    },
    exceedsWellYield: {
      title: 'The source may run dry',
      message:
        'The pump draws %{flow} and the source gives %{wellYield}. Choose a pump with less flow, and fit dry-run protection.',
    },
    highVelocity: {
      title: 'The water moves too fast',
      message: 'The velocity is %{velocity}, above the advised %{limit}. Use a larger pipe.',
    },
    highFriction: {
      title: 'The pipe wastes power',
      message: 'Friction adds %{loss} of head. A wider pipe needs less power.',
    },
    lowVelocity: {
      title: 'Sediment may settle',
      message: 'The water moves slowly, at %{velocity}. Flush the line now and then.',
    },
    riserOverpressure: {
      title: 'Use stronger pipe inside the well',
      message:
        'The %{length} inside the well need a rating above %{pressure}. From the wellhead on, the pipe carries only %{wellheadPressure}.',
    },
    pipeTooShort: {
      title: 'The pipe is too short',
      message: '%{length} of pipe cannot climb %{head}. Check both figures.',
    },
    lowHead: {
      title: 'Check the lift',
      message:
        'This pump is sized to lift the water only %{lift}, so it may be too weak. Measure from the water level to where the pipe ends.',
    },
    lowPsh: {
      title: 'Very little sun',
      message:
        'There is only %{psh} of full sun a day in %{month}, so this system is very large. Pump only in the sunny months, or add a second source for winter.',
    },
  },
};

const es: typeof en = {
  warnings: {
    outsidePreliminaryRange: {
      title: 'Fuera del rango preliminar',
      message:
        'Las bombas solares estándar no dan %{flow} a %{head}. No compre con base en estas cifras: revise los datos o consulte a un ingeniero.',
    },
    pipeOverpressure: {
      title: 'Este tubo podría reventar',
      message: 'Resiste %{rating} y trabajaría a %{pressure}.',
      unratedMessage: 'Debe resistir más de %{pressure}. Revise la presión nominal impresa en él.',
    },
    exceedsWellYield: {
      title: 'La fuente podría secarse',
      message:
        'La bomba extrae %{flow} y la fuente da %{wellYield}. Elija una bomba de menor caudal e instale protección contra marcha en seco.',
    },
    highVelocity: {
      title: 'El agua va demasiado rápido',
      message:
        'La velocidad es de %{velocity} y lo aconsejado es hasta %{limit}. Use un tubo de mayor diámetro.',
    },
    highFriction: {
      title: 'El tubo desperdicia energía',
      message:
        'La fricción agrega %{loss} de carga. Con un tubo de mayor diámetro hace falta menos potencia.',
    },
    lowVelocity: {
      title: 'Puede acumularse sedimento',
      message: 'El agua va lenta, a %{velocity}. Purgue la línea de vez en cuando.',
    },
    riserOverpressure: {
      title: 'Use un tubo más resistente dentro del pozo',
      message:
        'Los %{length} de tubo dentro del pozo deben resistir más de %{pressure}. Desde la boca del pozo, el tubo trabaja a solo %{wellheadPressure}.',
    },
    pipeTooShort: {
      title: 'La tubería es demasiado corta',
      message: 'Un tubo de %{length} no alcanza una altura de %{head}. Revise ambos valores.',
    },
    lowHead: {
      title: 'Revise la altura',
      message:
        'Esta bomba está calculada para subir el agua solo %{lift}, así que puede quedarse corta. Mida desde el nivel del agua hasta donde termina el tubo.',
    },
    lowPsh: {
      title: 'Muy poco sol',
      message:
        'En %{month} hay solo %{psh} de sol pleno al día, por eso el sistema es muy grande. Bombee solo en los meses de sol o agregue otra fuente para el invierno.',
    },
  },
};

const pt: typeof en = {
  warnings: {
    outsidePreliminaryRange: {
      title: 'Fora da faixa preliminar',
      message:
        'As bombas solares comuns não entregam %{flow} a %{head}. Não compre com base nestes números: confira os dados ou consulte um engenheiro.',
    },
    pipeOverpressure: {
      title: 'Este tubo pode estourar',
      message: 'Ele suporta %{rating} e trabalharia a %{pressure}.',
      unratedMessage: 'Ele precisa suportar mais de %{pressure}. Confira a pressão nominal impressa nele.',
    },
    exceedsWellYield: {
      title: 'A fonte pode secar',
      message:
        'A bomba retira %{flow} e a fonte fornece %{wellYield}. Escolha uma bomba de menor vazão e instale proteção contra funcionamento a seco.',
    },
    highVelocity: {
      title: 'A água corre rápido demais',
      message: 'A velocidade é de %{velocity} e o indicado é até %{limit}. Use um tubo de diâmetro maior.',
    },
    highFriction: {
      title: 'O tubo desperdiça energia',
      message: 'A perda de carga chega a %{loss}. Um tubo de diâmetro maior exige menos potência.',
    },
    lowVelocity: {
      title: 'Pode acumular sedimento',
      message: 'A água corre devagar, a %{velocity}. Lave a tubulação de vez em quando.',
    },
    riserOverpressure: {
      title: 'Use um tubo mais resistente dentro do poço',
      message:
        'Os %{length} de tubo dentro do poço precisam suportar mais de %{pressure}. Da boca do poço em diante, o tubo trabalha a apenas %{wellheadPressure}.',
    },
    pipeTooShort: {
      title: 'O tubo é curto demais',
      message: 'Um tubo de %{length} não alcança uma altura de %{head}. Confira os dois valores.',
    },
    lowHead: {
      title: 'Confira a altura',
      message:
        'Esta bomba foi dimensionada para elevar a água só %{lift}, então pode não dar conta. Meça do nível da água até onde o tubo termina.',
    },
    lowPsh: {
      title: 'Muito pouco sol',
      message:
        'Em %{month} há só %{psh} de sol pleno por dia, por isso o sistema é muito grande. Bombeie só nos meses de sol ou use outra fonte no inverno.',
    },
  },
};

export const warningsMessages = { en, es, pt };
