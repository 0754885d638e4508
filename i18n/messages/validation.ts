const en = {
  validation: {
    range: 'Enter a value from %{min} to %{max}.',
    exclusiveRange: 'Enter a value above %{min}, up to %{max}.',
    integerRange: 'Enter a whole number from %{min} to %{max}.',
    numberOnly: 'Type only the number.',
    ambiguous: 'This could be read two ways. Type %{integer} or %{decimal}.',
    nameRequired: 'Enter a name for the project.',
    nameTooLong: 'Use %{max} characters or fewer.',
    countryRequired: 'Choose a country.',
    regionRequired: 'Choose the nearest town.',
    animalRequired: 'Add at least one kind of animal.',
    cropRequired: 'Choose a crop.',
    monthRequired: 'Choose at least one month.',
    totalTooLarge: 'Over the limit of %{max} a day. Split it into smaller systems.',
    totalZero: 'The crop uses no water in %{month}. Choose another design month.',
  },
};

const es: typeof en = {
  validation: {
    range: 'Ingrese un valor de %{min} a %{max}.',
    exclusiveRange: 'Ingrese un valor mayor que %{min}, hasta %{max}.',
    integerRange: 'Ingrese un número entero de %{min} a %{max}.',
    numberOnly: 'Escriba solo el número.',
    ambiguous: 'Se puede leer de dos formas. Escriba %{integer} o %{decimal}.',
    nameRequired: 'Ingrese un nombre para el proyecto.',
    nameTooLong: 'Use %{max} caracteres o menos.',
    countryRequired: 'Elija un país.',
    regionRequired: 'Elija la localidad más cercana.',
    animalRequired: 'Agregue al menos un tipo de animal.',
    cropRequired: 'Elija un cultivo.',
    monthRequired: 'Elija al menos un mes.',
    totalTooLarge: 'Supera el límite de %{max} al día. Divídalo en sistemas más pequeños.',
    totalZero: 'El cultivo no usa agua en %{month}. Elija otro mes de diseño.',
  },
};

const pt: typeof en = {
  validation: {
    range: 'Informe um valor de %{min} a %{max}.',
    exclusiveRange: 'Informe um valor maior que %{min}, até %{max}.',
    integerRange: 'Informe um número inteiro de %{min} a %{max}.',
    numberOnly: 'Digite apenas o número.',
    ambiguous: 'Dá para ler de duas formas. Digite %{integer} ou %{decimal}.',
    nameRequired: 'Informe um nome para o projeto.',
    nameTooLong: 'Use no máximo %{max} caracteres.',
    countryRequired: 'Escolha um país.',
    regionRequired: 'Escolha a cidade mais próxima.',
    animalRequired: 'Adicione pelo menos um tipo de animal.',
    cropRequired: 'Escolha uma cultura.',
    monthRequired: 'Escolha pelo menos um mês.',
    totalTooLarge: 'Passa do limite de %{max} por dia. Divida em sistemas menores.',
    totalZero: 'A cultura não usa água em %{month}. Escolha outro mês de projeto.',
  },
};

export const validationMessages = { en, es, pt };
