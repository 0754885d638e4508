import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDraftStorage } from '@/services/device/createDraftStorage';
import { buildDraft, buildEntry } from '@/test/draft/buildDraft';
import { COMPLETE_INPUT } from '@/test/fixtures/completeInput';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const STORED_DRAFT = buildDraft({
  input: COMPLETE_INPUT,
  site: { name: '' },
  hydraulics: { staticHeadM: buildEntry('12abc') },
});
const storage = createDraftStorage();

function delayNextWrite() {
  jest.mocked(AsyncStorage.setItem).mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve));
    await AsyncStorage.multiSet([[key, value]]);
  });
}

beforeEach(() => AsyncStorage.clear());

it('returns null before the first save', async () => {
  expect(await storage.loadDraft()).toBeNull();
});

it('returns the draft that another instance saved', async () => {
  await createDraftStorage().saveDraft(STORED_DRAFT);

  expect(await storage.loadDraft()).toEqual(STORED_DRAFT);
});

it('keeps the later of two overlapping saves', async () => {
  const laterDraft = { ...STORED_DRAFT, projectId: 'later' };
  delayNextWrite();

  await Promise.all([storage.saveDraft(STORED_DRAFT), storage.saveDraft(laterDraft)]);

  expect(await storage.loadDraft()).toEqual(laterDraft);
});

it('deletes a draft whose save is still pending', async () => {
  delayNextWrite();

  await Promise.all([storage.saveDraft(STORED_DRAFT), storage.deleteDraft()]);

  expect(await storage.loadDraft()).toBeNull();
});

it('saves after a failed write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('write failed'));
  await expect(storage.saveDraft(STORED_DRAFT)).rejects.toThrow('write failed');

  await storage.saveDraft(STORED_DRAFT);

  expect(await storage.loadDraft()).toEqual(STORED_DRAFT);
});

it.each([
  ['malformed JSON', '{'],
  ['a draft without values', JSON.stringify({ ...STORED_DRAFT, values: {} })],
])('rejects %s', async (_, storedText) => {
  await AsyncStorage.setItem('draft', storedText);

  await expect(storage.loadDraft()).rejects.toThrow();
});
