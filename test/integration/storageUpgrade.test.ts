import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createDraftStorage } from '@/services/device/createDraftStorage';
import { createProjectStore } from '@/services/device/createProjectStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { createSchemaV1Database, DRAFT_V1_JSON, SCHEMA_V1_PROJECT_IDS } from '@/test/fixtures/schemaV1';

import { getField } from './support/queries';
import { renderApp } from './support/renderApp';
import { pressControl, pressControls } from './support/user';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

async function renderSchemaV1Project(id: string) {
  const database = await createSchemaV1Database();
  const services = createFakeServices({
    projectStore: createProjectStore(async () => database),
  });
  return renderApp({ services, url: `/projects/${id}` });
}

it.each(SCHEMA_V1_PROJECT_IDS)('keeps the input of the schema 1 project "%s" through an edit', async (id) => {
  const { projectStore } = await renderSchemaV1Project(id);
  const { input, updatedAt } = (await projectStore.getProject(id))!;

  await pressControls('Edit', 'Next', 'Next', 'Calculate');

  expect(await projectStore.getProject(id)).toMatchObject({
    input,
    updatedAt: expect.not.stringMatching(updatedAt),
  });
});

it('fills in monthlyTemperatureC when a schema 1 project is edited', async () => {
  const { projectStore } = await renderSchemaV1Project('livestock');

  await pressControls('Edit', 'Next', 'Next', 'Calculate');

  expect((await projectStore.getProject('livestock'))?.region.monthlyTemperatureC).toHaveLength(12);
});

it('continues a version 1 draft with its text as typed', async () => {
  await AsyncStorage.setItem('draft', DRAFT_V1_JSON);
  await renderApp({ services: createFakeServices({ draftStorage: createDraftStorage() }) });

  await pressControls('Continue', 'Next');
  expect(screen.getByText('6.6 m³/day')).toBeOnTheScreen();
  await pressControl('Next');

  expect(getField('Pipe length')).toHaveDisplayValue('1,500');
});
