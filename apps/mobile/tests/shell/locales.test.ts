import { utcOffsetsOf } from '@ride/contract';

import { applyLanguage, useReader } from '@/locales/i18n';
import { formatsFor } from '@/utils/formats';

import { phone } from '../support/phone';

const at = Date.UTC(2026, 2, 1, 18, 31);
const spaced = (text: string) => text.replace(/\s/g, ' ');

test('times are the city’s, and numbers the language’s', async () => {
  await applyLanguage('de');
  const format = formatsFor(useReader.getState(), {
    currency: 'INR',
    utcOffsets: utcOffsetsOf('Asia/Kolkata', Date.now()),
  });
  expect(format.dateTime(at)).toBe('2. März 2026, 0:01');
  expect([994, 996, 12_340].map(format.distance)).toEqual(['990 m', '1,0 km', '12,3 km']);
  expect([5, 3590].map(format.duration)).toEqual(['1 Min.', '1 Std. 0 Min.']);
  expect([-5, 59_001].map(format.stopwatch)).toEqual(['0:00', '1:00']);
});

test('a phone set to Colombian Spanish reads pesos and the clock as Colombians do', async () => {
  phone.language = 'es-CO';
  await applyLanguage('system');
  const format = formatsFor(useReader.getState(), {
    currency: 'COP',
    utcOffsets: utcOffsetsOf('America/Bogota', Date.now()),
  });
  expect(useReader.getState().t('common.cash')).toBe('Efectivo');
  expect(spaced(format.money(425_000))).toBe('$ 4.250');
  expect(spaced(format.clock(at))).toBe('1:31 p. m.');
  expect(format.billedDistance(4886)).toBe('4,886 km');
});
