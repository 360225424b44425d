import { canChangeActivation, canChangeInvite } from './teamRules';

const email = 'sam@example.com';

test.each([
  ['leader', 'leader', true],
  ['staff', 'leader', false],
  ['staff', 'staff', true],
  ['staff', 'volunteer', true],
] as const)('canChangeActivation(%s, %s) is %s', (actorRole, memberRole, expected) => {
  expect(canChangeActivation(actorRole, memberRole)).toBe(expected);
});

test.each([
  ['leader', 'leader', true],
  ['staff', 'staff', false],
  ['staff', 'volunteer', true],
] as const)('canChangeInvite(%s, an invite for %s) is %s', (actorRole, role, expected) => {
  expect(canChangeInvite(actorRole, { email, role }, [])).toBe(expected);
});

test('staff cannot change an invite that would demote a deactivated leader', () => {
  expect(canChangeInvite('staff', { email, role: 'volunteer' }, [{ email, role: 'leader' }])).toBe(
    false,
  );
});
