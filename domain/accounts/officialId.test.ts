import { createOfficialEmail, officialIdSchema } from './officialId';

it('trims and lowercases an official ID', () => {
  expect(officialIdSchema.parse(' VDO.Rampura-2 ')).toBe('vdo.rampura-2');
});

it.each(['ab', 'vdo rampura', 'vdo@rampura', 'vdo..rampura', 'vdo.'])('refuses %j as an official ID', (officialId) => {
  expect(officialIdSchema.safeParse(officialId).success).toBe(false);
});

it('maps an ID in any case to one email address', () => {
  expect(createOfficialEmail(' VDO.Rampura ', 'Officials.test')).toBe('vdo.rampura@officials.test');
});
