import { screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildClassification, buildPerson } from '../../test/factories';
import { fillField, pressControl, renderApp } from '../../test/renderApp';

/** Its length is possible, which is all that the server checks, but its area code is not. */
const UNASSIGNED_NUMBER = '+19995550143';

async function renderEditor(values = {}, rows = {}) {
  const person = buildPerson(values);
  const url = hrefs.personEdit(person.id);
  return { ...(await renderApp({ url, rows: { ...rows, people: [person] } })), person };
}

/** Saves the form and returns the person's row. */
async function saveForm(device) {
  await pressControl('Save');
  await screen.findByText('Details saved');
  return (await device.listRows('people'))[0];
}

test('the contact fields are saved', async () => {
  const { device } = await renderEditor();

  await fillField('First name', ' Anne ');
  await fillField('Last name', 'Kim');
  await fillField('Phone', '(202) 555-0143');
  await fillField('E-mail', 'anne@example.com');
  await fillField('Social handle', '@anne');
  await pressControl('Social network, Not specified');
  await pressControl('Instagram', 'radio');
  await fillField('Remember', 'Works nights');

  expect(await saveForm(device)).toMatchObject({
    firstName: 'Anne',
    lastName: 'Kim',
    phone: '+12025550143',
    email: 'anne@example.com',
    socialHandle: '@anne',
    socialNetwork: 'instagram',
    pinnedNote: 'Works nights',
  });
});

test('an invalid e-mail address is reported beside its field and above Save', async () => {
  await renderEditor();

  await fillField('E-mail', 'anne@');
  await pressControl('Save');

  expect(await screen.findByText('This doesn’t look like an e-mail address.')).toBeVisible();
  expect(screen.getByText(/Check the marked fields/)).toBeVisible();
});

describe('the phone number', () => {
  test.each(['+442079460018', UNASSIGNED_NUMBER])(
    '%s is unchanged by an edit of the last name',
    async phone => {
      const { device } = await renderEditor({ phone });

      await fillField('Last name', 'Kim');

      expect(await saveForm(device)).toMatchObject({ lastName: 'Kim', phone });
    },
  );

  test('is empty on the server after it is cleared offline', async () => {
    const { device, backend } = await renderEditor({ phone: UNASSIGNED_NUMBER });
    device.adapters.network.setAirplaneMode(true);

    await fillField('Phone', '');
    await saveForm(device);
    await screen.findByText('Offline · Pending 1');
    device.adapters.network.setAirplaneMode(false);

    await screen.findByText('Synced');
    expect(backend.listRows('people')).toMatchObject([{ phone: null }]);
  });

  test('moves to the country that the member chooses', async () => {
    const { device } = await renderEditor({ phone: '+492079460018' });

    await pressControl('Country, Germany');
    await fillField('Search', 'United Kingdom');
    await pressControl(/United Kingdom/, 'radio');

    expect(await saveForm(device)).toMatchObject({ phone: '+442079460018' });
  });
});

describe('while the form is open', () => {
  test('a teammate’s edit of another field survives the save', async () => {
    const { device, backend, person } = await renderEditor({ pinnedNote: 'New in town' });
    await fillField('Last name', 'Kim');

    backend.writeRows('people', [{ id: person.id, pinnedNote: 'Works nights' }]);
    await device.synchronize();

    expect(await saveForm(device)).toMatchObject({ lastName: 'Kim', pinnedNote: 'Works nights' });
  });

  test('the removal of the person keeps the typed text', async () => {
    const { device, backend, person } = await renderEditor();
    await fillField('Remember', 'Works nights');

    backend.writeRows('people', [{ id: person.id, deleted: true }]);
    await device.synchronize();

    expect(await screen.findByText(/Copy what you typed/)).toBeVisible();
    expect(screen.getByLabelText('Remember')).toHaveDisplayValue('Works nights');
  });

  test('the removal of the person hides an unedited form', async () => {
    const { device, backend, person } = await renderEditor();
    await screen.findByLabelText('First name');

    backend.writeRows('people', [{ id: person.id, deleted: true }]);
    await device.synchronize();

    expect(await screen.findByText('This person isn’t available')).toBeVisible();
  });
});

describe('classifications', () => {
  const visitor = buildClassification({ name: 'Visitor' });
  const family = buildClassification({ name: 'Family' });
  const northside = buildClassification({ name: 'Northside' });
  const oldMill = buildClassification({ name: 'Old Mill', archived: true });
  const worship = buildClassification({ name: 'Worship' });
  const rows = {
    categories: [visitor, family],
    homeGroups: [northside, oldMill],
    departments: [worship],
  };

  test('are saved', async () => {
    const { device } = await renderEditor({ categoryIds: [visitor.id] }, rows);

    await pressControl('Visitor', 'checkbox');
    await pressControl('Family', 'checkbox');
    await pressControl('Home group, None');
    await pressControl('Northside', 'radio');
    await pressControl('Department, None');
    await pressControl('Worship', 'radio');

    expect(await saveForm(device)).toMatchObject({
      categoryIds: [family.id],
      homeGroupId: northside.id,
      departmentId: worship.id,
    });
  });

  test('that are archived are shown if the person has them', async () => {
    await renderEditor({ homeGroupId: oldMill.id }, rows);

    expect(await screen.findByText('Old Mill (archived)')).toBeVisible();
  });

  test('that are archived are not offered', async () => {
    await renderEditor({}, rows);

    await pressControl('Home group, None');

    await screen.findByRole('radio', { name: 'Northside' });
    expect(screen.queryByText(/Old Mill/)).toBeNull();
  });
});
