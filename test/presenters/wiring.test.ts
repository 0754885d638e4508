import { CABLE_SIZES } from '@/constants/cables';
import { formatCableSize } from '@/presenters/wiring';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';

it('formatCableSize uses the decimal separator of the language', () => {
  const text = formatCableSize(CABLE_SIZES.metric[0], buildLocalizer({ language: 'pt' }));

  expect(normalizeSpaces(text)).toBe('1,5 mm²');
});
