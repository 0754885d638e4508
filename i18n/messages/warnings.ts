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
      title: 'The well may run dry',
      message:
        'The pump draws %{flow} and the well gives %{wellYield}. Fit dry-run protection, and lower the demand or add a source.',
    },
    highVelocity: {
      title: 'The water moves too fast',
      message: 'The velocity is %{velocity}, above the advised %{limit}. Use a larger pipe.',
    },
    highFriction: {
      title: 'The pipe wastes power',
      message: 'Friction adds %{loss} of head. A wider pipe needs fewer panels.',
    },
    lowVelocity: {
      title: 'Sediment may settle',
      message: 'The water moves slowly, at %{velocity}. Flush the line now and then.',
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
      title: 'El pozo podría secarse',
      message:
        'La bomba extrae %{flow} y el pozo da %{wellYield}. Instale protección contra marcha en seco, y reduzca la demanda o agregue otra fuente.',
    },
    highVelocity: {
      title: 'El agua va demasiado rápido',
      message:
        'La velocidad es de %{velocity} y lo aconsejado es hasta %{limit}. Use un tubo de mayor diámetro.',
    },
    highFriction: {
      title: 'El tubo desperdicia energía',
      message:
        'La fricción agrega %{loss} de carga. Con un tubo de mayor diámetro hacen falta menos paneles.',
    },
    lowVelocity: {
      title: 'Puede acumularse sedimento',
      message: 'El agua va lenta, a %{velocity}. Purgue la línea de vez en cuando.',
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
      title: 'O poço pode secar',
      message:
        'A bomba retira %{flow} e o poço fornece %{wellYield}. Instale proteção contra funcionamento a seco e reduza a demanda ou use mais uma fonte.',
    },
    highVelocity: {
      title: 'A água corre rápido demais',
      message: 'A velocidade é de %{velocity} e o indicado é até %{limit}. Use um tubo de diâmetro maior.',
    },
    highFriction: {
      title: 'O tubo desperdiça energia',
      message: 'A perda de carga chega a %{loss}. Um tubo de diâmetro maior exige menos painéis.',
    },
    lowVelocity: {
      title: 'Pode acumular sedimento',
      message: 'A água corre devagar, a %{velocity}. Lave a tubulação de vez em quando.',
    },
  },
};

export const warningsMessages = { en, es, pt };
