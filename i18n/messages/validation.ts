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
    totalZero:
      'The design month is %{month}, but you need no water then. Add that month, or go back and choose another design month.',
    unitRequired: 'Choose the unit of this figure.',
    standardSize: 'For a size such as 1 inch, use “Standard pipe sizes”.',
    tooLong: 'This is too long to save. Use %{max} characters or fewer.',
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
    totalZero:
      'El mes de diseño es %{month}, pero en ese mes no necesita agua. Agregue ese mes, o vuelva y elija otro mes de diseño.',
    unitRequired: 'Elija la unidad de este valor.',
    standardSize: 'Para una medida como 1 pulgada, use “Medidas comerciales”.',
    tooLong: 'Es demasiado largo para guardarlo. Use %{max} caracteres o menos.',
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
    totalZero:
      'O mês de projeto é %{month}, mas nele você não precisa de água. Inclua esse mês, ou volte e escolha outro mês de projeto.',
    unitRequired: 'Escolha a unidade deste valor.',
    standardSize: 'Para uma bitola como 1 polegada, use “Bitolas comerciais”.',
    tooLong: 'Está longo demais para salvar. Use no máximo %{max} caracteres.',
  },
};

export const validationMessages = { en, es, pt };
