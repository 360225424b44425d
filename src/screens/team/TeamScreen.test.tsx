import { screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { addDaysToNow, buildMember, buildPerson, MEMBER_ID } from '../../test/factories';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import { createSignedOutDevice } from '../../test/fakeDevices';
import { fillField, pressControl, renderApp, renderDevice } from '../../test/renderApp';

const sam = buildMember({ displayName: 'Sam Taylor' });
const inactiveMember = buildMember({ displayName: 'Ivan Petrov', active: false });
const leader = buildMember({ displayName: 'Lydia Chen', role: 'leader' });
const anna = buildPerson({ assigneeId: sam.id });
const rows = { members: [sam, inactiveMember, leader], people: [anna] };

function buildInvite(values = {}) {
  return {
    id: crypto.randomUUID(),
    email: 'noah@example.com',
    role: 'volunteer',
    sentAt: addDaysToNow(0),
    expiresAt: addDaysToNow(14),
    ...values,
  };
}

async function sendInvite() {
  await pressControl('Invite someone');
  await fillField('E-mail', 'noah@example.com');
  await pressControl('Send invite');
}

async function renderInvites(invite, role = undefined) {
  const { backend } = await renderApp({ url: hrefs.team, role });
  backend.setResponse('GET /invites', 200, { invites: [invite] });
  await pressControl('Invites', 'tab');
  await screen.findByText(invite.email);
  return backend;
}

test('Team onboarding', async () => {
  const { device, backend } = createSignedOutDevice({ rows, syncsAutomatically: true });
  backend.setResponse('POST /auth/accept-invite', 200, FAKE_TOKENS);
  backend.setResponse('POST /invites', 201, buildInvite());
  backend.setResponse('GET /invites', 200, { invites: [buildInvite()] });
  backend.setResponse(`PATCH /members/${sam.id}`, 200, { ...sam, active: false });
  await renderDevice(device, hrefs.join);

  await fillField('Invite code', 'ABCD-EFGH-JKMN');
  await fillField('Your name', 'Ruth Okafor');
  await fillField('Choose a password', 'walk-alongside');
  await pressControl('Join');
  await pressControl('Settings');
  await pressControl('Team');
  await sendInvite();
  await screen.findByText(/Valid until/);
  await pressControl('Members', 'tab');
  await pressControl(/Sam Taylor.*Follows 1 person/);
  await pressControl('Deactivate');
  await pressControl(/Who takes over/);
  await pressControl(/Ruth Okafor/, 'radio');
  await pressControl('Deactivate member');
  await screen.findByText('Sam Taylor is deactivated');

  expect(backend.requests.filter(({ body }) => body !== null)).toMatchObject([
    {
      body: { inviteCode: 'ABCD-EFGH-JKMN', displayName: 'Ruth Okafor', deviceName: 'Test phone' },
    },
    { body: { email: 'noah@example.com', role: 'volunteer' } },
    { body: { active: false, replacementMemberId: MEMBER_ID } },
  ]);
});

test('an invite whose e-mail failed is reported, and listed as not sent', async () => {
  const { backend } = await renderApp({ url: hrefs.team });
  backend.setResponse('POST /invites', 503, { code: 'mail_unavailable' });
  backend.setResponse('GET /invites', 200, { invites: [buildInvite({ sentAt: null })] });

  await sendInvite();

  expect(await screen.findByText(/its e-mail couldn’t be sent/)).toBeVisible();
  expect(await screen.findByText('E-mail not sent')).toBeVisible();
});

test('resending an expired invite updates the list', async () => {
  const invite = buildInvite();
  const backend = await renderInvites({ ...invite, expiresAt: addDaysToNow(-1) });
  await pressControl(/noah@example.com.*Expired/);
  backend.setResponse(`POST /invites/${invite.id}/resend`, 200, invite);
  backend.setResponse('GET /invites', 200, { invites: [invite] });

  await pressControl(/Send again/);

  expect(await screen.findByText(/Valid until/)).toBeVisible();
});

test('inactive members are never offered as the replacement', async () => {
  await renderApp({ url: hrefs.member(sam.id), rows });

  await pressControl('Deactivate');
  await pressControl(/Who takes over/);

  await screen.findByRole('radio', { name: /Lydia Chen/ });
  expect(screen.queryByRole('radio', { name: /Ivan Petrov|Sam Taylor/ })).toBeNull();
});

test('deactivating a member who follows people requires a choice of replacement', async () => {
  await renderApp({ url: hrefs.member(sam.id), rows });

  await pressControl('Deactivate');
  await pressControl('Deactivate member');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose who takes over.');
});

test('the people of a member who was deactivated without a replacement can be reassigned', async () => {
  const route = `PATCH /members/${sam.id}`;
  const { backend } = await renderApp({
    url: hrefs.team,
    rows: { members: [{ ...sam, active: false }], people: [anna] },
  });
  backend.setResponse(route, 200, sam);

  await pressControl(/Sam Taylor.*1 person to reassign/);
  await pressControl(/Reassign their people/);
  await pressControl(/Who takes over/);
  await pressControl(/Ruth Okafor/, 'radio');
  await pressControl('Reassign');

  await screen.findByText('Their people are reassigned');
  expect(backend.requests).toContainEqual({ route, body: { replacementMemberId: MEMBER_ID } });
});

test('offline, the team is readable and changes are disabled', async () => {
  const { device } = await renderApp({ url: hrefs.team, rows });

  device.adapters.network.setAirplaneMode(true);

  expect(await screen.findByText(/Changes to the team need a connection/)).toBeVisible();
  expect(await screen.findByText('Sam Taylor')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});

describe('staff', () => {
  test('can neither change a leader’s role nor deactivate them', async () => {
    await renderApp({ url: hrefs.member(leader.id), role: 'staff', rows });

    await screen.findByText('Signed-in devices');

    expect(screen.queryByText(/Change role|Deactivate/)).toBeNull();
  });

  test('are offered no role for an invite', async () => {
    await renderApp({ url: hrefs.team, role: 'staff' });

    await pressControl('Invite someone');

    await screen.findByText(/They’ll join as a volunteer/);
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('cannot resend or revoke a leader’s invite', async () => {
    await renderInvites(buildInvite({ role: 'leader' }), 'staff');

    expect(screen.queryByRole('button', { name: /noah@example.com/ })).toBeNull();
  });
});
