import { buildFollicle, buildLabValue, buildVisit } from '@test/factories';
import { getVisitSummary, getVisitTitle } from './visitText';

it.each([
  [{ purpose: 'scan', clinic: 'Sakura Clinic' }, 'Ultrasound scan'],
  [{ purpose: 'other', purposeText: 'Counselling' }, 'Counselling'],
  [{ clinic: 'Sakura Clinic' }, 'Sakura Clinic'],
  [{}, 'Clinic visit'],
] as const)('titles the visit %j "%s"', (overrides, expectedTitle) => {
  expect(getVisitTitle(buildVisit(overrides))).toBe(expectedTitle);
});

it('summarises a visit by its follicle count and E2', () => {
  const labValues = [buildLabValue({ name: 'LH', unit: 'mIU/mL' }), buildLabValue({ value: 842 })];

  expect(getVisitSummary([buildFollicle()], labValues)).toBe('1 follicle · E2 842 pg/mL');
});
