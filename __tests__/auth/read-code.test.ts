import { readCode } from '@/components/auth/read-code';

it.each([
  { change: 'a typed digit', previousCode: '48', text: '482', expectedCode: '482' },
  { change: 'a deleted digit', previousCode: '482', text: '48', expectedCode: '48' },
  { change: 'a seventh digit', previousCode: '482913', text: '4829137', expectedCode: '482913' },
  { change: 'an autofill', previousCode: '48', text: '482913', expectedCode: '482913' },
  { change: 'a paste in two groups', previousCode: '', text: '482 913', expectedCode: '482913' },
  { change: 'a paste after typing', previousCode: '48', text: '48482913', expectedCode: '482913' },
  {
    change: 'a paste with another number',
    previousCode: '',
    text: 'Valid for 10 minutes: 482913',
    expectedCode: '482913',
  },
])('reads $expectedCode from $change', ({ previousCode, text, expectedCode }) => {
  expect(readCode(text, previousCode)).toBe(expectedCode);
});
