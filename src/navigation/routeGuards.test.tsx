import { screen, waitFor } from '@testing-library/react-native';
import { MEMBER_ID } from '../test/factories';
import { createSignedOutDevice } from '../test/fakeDevices';
import { renderApp, renderDevice } from '../test/renderApp';
import { hrefs } from './hrefs';

const TEAMMATE_ID = '00000000-0000-4000-8000-000000000002';

const findTodayHeading = () => screen.findByRole('heading', { name: 'Today' });

test.each([hrefs.today, hrefs.settings, '/no-membership'])(
  'without a session, %s opens sign-in',
  async url => {
    await renderDevice(createSignedOutDevice().device, url);

    expect(await screen.findByLabelText('Password')).toBeVisible();
  },
);

test.each([hrefs.signIn, hrefs.join, '/no-membership'])(
  'for an active member, %s opens Today',
  async url => {
    await renderApp({ url });

    expect(await findTodayHeading()).toBeVisible();
  },
);

test.each([hrefs.team, hrefs.member(TEAMMATE_ID), hrefs.devices(TEAMMATE_ID)])(
  'for a volunteer, %s opens Today',
  async url => {
    await renderApp({ url, role: 'volunteer' });

    expect(await findTodayHeading()).toBeVisible();
  },
);

test('a demotion closes Team', async () => {
  const { device, backend } = await renderApp({ url: hrefs.team });
  await screen.findByText('Ruth Okafor');

  backend.writeRows('members', [{ id: MEMBER_ID, role: 'volunteer' }]);
  await device.synchronize();

  expect(await findTodayHeading()).toBeVisible();
});

test('a deactivation closes the church’s screens', async () => {
  const { device, backend } = await renderApp({ url: hrefs.team });
  await screen.findByText('Ruth Okafor');

  backend.setResponse('GET /sync/pull', 403, { code: 'no_membership' });
  await device.synchronize();

  expect(await screen.findByText('Ask your church admin for an invite')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Team', { hidden: true })).toBeNull());
});
