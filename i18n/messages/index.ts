import type { Language } from '@/types/settings';
import { commonMessages } from './common';
import { compareMessages } from './compare';
import { countriesMessages } from './countries';
import { cropsMessages } from './crops';
import { dataSourcesMessages } from './dataSources';
import { demandMessages } from './demand';
import { designMonthMessages } from './designMonth';
import { draftMessages } from './draft';
import { equipmentMessages } from './equipment';
import { errorsMessages } from './errors';
import { hydraulicsMessages } from './hydraulics';
import { pipesMessages } from './pipes';
import { planMessages } from './plan';
import { projectsMessages } from './projects';
import { quoteMessages } from './quote';
import { reportMessages } from './report';
import { resultsMessages } from './results';
import { schematicMessages } from './schematic';
import { settingsMessages } from './settings';
import { siteMessages } from './site';
import { validationMessages } from './validation';
import { warningsMessages } from './warnings';
import { wiringMessages } from './wiring';

/** Each topic file holds English, Latin American Spanish and Brazilian Portuguese. The last two are model-written. */
export const [en, es, pt] = (['en', 'es', 'pt'] satisfies Language[]).map((language) => ({
  ...commonMessages[language],
  ...compareMessages[language],
  ...countriesMessages[language],
  ...cropsMessages[language],
  ...dataSourcesMessages[language],
  ...demandMessages[language],
  ...designMonthMessages[language],
  ...draftMessages[language],
  ...equipmentMessages[language],
  ...errorsMessages[language],
  ...hydraulicsMessages[language],
  ...pipesMessages[language],
  ...planMessages[language],
  ...projectsMessages[language],
  ...quoteMessages[language],
  ...reportMessages[language],
  ...resultsMessages[language],
  ...schematicMessages[language],
  ...settingsMessages[language],
  ...siteMessages[language],
  ...validationMessages[language],
  ...warningsMessages[language],
  ...wiringMessages[language],
  fields: {
    ...demandMessages[language].fields,
    ...hydraulicsMessages[language].fields,
    ...equipmentMessages[language].fields,
    ...wiringMessages[language].fields,
    ...quoteMessages[language].fields,
  },
}));
