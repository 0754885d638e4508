import { screen, userEvent } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/createFakeServices';
import type { ReportAuthor } from '@/types/settings';

import { getControl, getField } from './support/queries';
import { renderApp } from './support/renderApp';
import { createServices } from './support/storedData';
import { flushUpdates, pressControl, typeText } from './support/user';

const URL = '/report-author';

async function loadAuthor({ settingsStore }: FakeServices): Promise<ReportAuthor | undefined> {
  return (await settingsStore.loadSettings())?.reportAuthor;
}

it('stores two phone numbers without truncation', async () => {
  const phone = '+55 87 95550-0100 / +55 87 95550-0101';
  const services = await renderApp({ url: URL });

  // Unlike typeText, this respects the input's maxLength.
  await userEvent.type(getField('Phone'), phone);
  await flushUpdates();

  expect(await loadAuthor(services)).toMatchObject({ phone });
});

it.each(['Business name', 'Phone'])(
  'shows an error and disables Done for 61 characters in %s',
  async (label) => {
    await renderApp({ url: URL });

    await typeText(label, '5'.repeat(61));

    expect(screen.getByRole('alert')).toHaveTextContent(/Use 60 characters or fewer/);
    expect(getControl('Done')).toBeDisabled();
  },
);

it('stores only the valid field while the other exceeds its length limit', async () => {
  const services = await renderApp({ url: URL });

  await typeText('Phone', '5'.repeat(61));
  await typeText('Business name', 'Sol Bombas');

  expect(await loadAuthor(services)).toEqual({ businessName: 'Sol Bombas', phone: '' });
});

it('stores a business name of invisible characters as an empty string', async () => {
  const services = await renderApp({ url: URL });

  await typeText('Business name', '\u200B\u0007');

  expect(await loadAuthor(services)).toMatchObject({ businessName: '' });
});

it('fills the fields when Retry loads the stored settings', async () => {
  const services = createServices({ settings: { reportAuthor: { businessName: 'Sol Bombas', phone: '' } } });
  jest.spyOn(services.settingsStore, 'loadSettings').mockRejectedValueOnce(new Error('Injected failure'));
  await renderApp({ services, url: URL });

  await pressControl('Retry');

  expect(getField('Business name')).toHaveDisplayValue('Sol Bombas');
});
