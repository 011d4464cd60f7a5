import { describe, expect, it } from 'vitest';
import {
  toCentavos,
  toCoordinates,
  toDates,
  toNumber,
  toSlots,
} from '../../src/web/console/typed-input.ts';

describe('toCentavos', () => {
  it.each([
    ['1500', 150_000],
    ['$1,500', 150_000],
    ['MX$ 1,500.5', 150_050],
    ['MXN 1500', 150_000],
    ['1 500 MXN', 150_000],
    ['$1,500.00 M.N.', 150_000],
    ['\u200e$\u00a01,500 pesos', 150_000],
    ['1500,50', 150_050],
    ['1.500,50', 150_050],
    ['19.99', 1999],
    ['0', 0],
  ])('reads %s as %i centavos', (input, expectedCentavos) => {
    expect(toCentavos(input)).toBe(expectedCentavos);
  });

  it.each(['1.500', '-5', '1,50,0', '12.345', 'USD 20', 'US$20', '$', '1500 50', '$900 $450'])(
    'returns %s unchanged',
    (input) => {
      expect(toCentavos(input)).toBe(input);
    },
  );
});

describe('toNumber', () => {
  it.each([
    ['12 %', 12],
    ['1,440', 1440],
    ['12,5', '12,5'],
  ])('converts %s to %s', (input, expectedValue) => {
    expect(toNumber(input)).toBe(expectedValue);
  });
});

describe('toCoordinates', () => {
  it.each([
    '21.1441, -86.7874',
    '21.1441,-86.7874',
    '21.1441\t-86.7874',
    '(21.1441, −86.7874)',
    '21.1441° N, 86.7874° W',
    '21.1441°N 86.7874°O',
  ])('reads %s', (input) => {
    expect(toCoordinates(input)).toEqual({ lat: 21.1441, lng: -86.7874 });
  });
});

describe('toSlots', () => {
  it.each([
    ['9, 9.30; 18h', ['09:00', '09:30', '18:00']],
    ['2 p. m. 12am 12:15 PM', ['14:00', '00:00', '12:15']],
    ['9:00 hrs y 14:30 hrs.', ['09:00', '14:30']],
    ['09:00:00\t02:30:00 p. m.', ['09:00', '14:30']],
  ])('reads %j', (input, expectedSlots) => {
    expect(toSlots(input)).toEqual(expectedSlots);
  });

  it.each(['13 pm', '9:75', '9:00 - 17:00'])('returns %s unchanged', (input) => {
    expect(toSlots(input)).toEqual([input]);
  });
});

describe('toDates', () => {
  it.each([
    '5/2/2027, 2027-12-25',
    '05/02/27 25/12/27',
    '05-02-2027\r\n25.12.2027\r\n',
    '2027/2/5 and 2027/12/25',
  ])('reads %j', (input) => {
    expect(toDates(input)).toEqual(['2027-02-05', '2027-12-25']);
  });

  it.each(['25 de diciembre', '24/12/2027 - 26/12/2027', '25/12', '31/02/2027'])(
    'returns %s unchanged',
    (input) => {
      expect(toDates(input)).toEqual([input]);
    },
  );
});
