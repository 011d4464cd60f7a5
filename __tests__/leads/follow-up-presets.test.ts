import { toInstant } from '@domain/calendar';
import { listFollowUpPresets } from '@/components/leads/follow-up-presets';

describe('listFollowUpPresets', () => {
  it.each([
    ['09:41', '2027-01-20', ['inOneHour', 'thisEvening', 'tomorrowMorning', 'dayBeforeArrival']],
    ['17:30', '2027-01-20', ['inOneHour', 'tomorrowMorning', 'dayBeforeArrival']],
    ['09:41', '2027-01-13', ['inOneHour', 'thisEvening', 'tomorrowMorning']],
    ['23:30', '2027-01-05', ['inOneHour', 'tomorrowMorning']],
  ])('at %s with arrival on %s offers only distinct future times', (time, arrivalDate, names) => {
    const presets = listFollowUpPresets(arrivalDate, toInstant('2027-01-11', time));
    expect(presets.map((preset) => preset.name)).toEqual(names);
  });
});
