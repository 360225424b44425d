import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '../dev/scripts/environment';
import { createLogin, getTestServer, pushRows } from '../dev/testServer';
import { shareChurchExport } from '../src/services/export/shareExport';
import {
  buildClassification,
  buildEnrollment,
  buildPerson,
  buildPipeline,
  buildStep,
} from '../src/test/factories';
import { startDevice } from './support/devices';

async function createChurchWithSteps() {
  const leader = await createLogin('leader', undefined, 'Ruth Okafor');
  const pipelines = ['Newcomers', 'Baptism'].map(name => buildPipeline({ name }));
  const steps = pipelines.map(({ id }) => buildStep({ pipelineId: id, name: 'Week 1: welcome' }));
  await pushRows(leader, 'create', 'pipelines', pipelines);
  await pushRows(leader, 'create', 'steps', steps);
  return { leader, steps };
}

async function createPeople({ leader, steps }) {
  const [visitor, student, group, choir] = ['Visitor', 'Étudiant', 'North, East', '+Choir'].map(
    name => buildClassification({ name }),
  );
  await pushRows(leader, 'create', 'categories', [visitor, student]);
  await pushRows(leader, 'create', 'homeGroups', [group]);
  await pushRows(leader, 'create', 'departments', [choir]);
  const person = buildPerson({
    firstName: 'Jo "JJ"',
    lastName: 'Vale, Jr.',
    phone: '+12025550143',
    socialHandle: '@jj',
    assigneeId: leader.memberId,
    categoryIds: [visitor.id, student.id],
    homeGroupId: group.id,
    departmentId: choir.id,
  });
  await pushRows(leader, 'create', 'people', [
    person,
    buildPerson({ firstName: 'مريم', lastName: 'حداد', phone: '+442079460018' }),
    buildPerson({ firstName: '=SUM(A1)' }),
  ]);
  const enrollments = steps.map(step => buildEnrollment(person, step));
  await pushRows(leader, 'create', 'enrollments', enrollments);
}

async function exportChurch(leader, format) {
  const device = await startDevice(leader);
  await shareChurchExport(device.workspace, format);
  return device.adapters.sharing.sharedFiles[0].content;
}

/** Describes each person by what a CSV carries, which includes no id and no order of a list. */
async function describePeople(leader) {
  return JSON.parse(await exportChurch(leader, 'json')).people.map(person => [
    [person.firstName, person.lastName, person.phone, person.socialHandle],
    [person.assignee, person.categories.sort(), person.homeGroup, person.department],
    person.enrollments.map(({ pipeline, step }) => [pipeline, step]).sort(),
  ]);
}

async function runImportCommand({ churchId }, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'alongside-'));
  const filePath = path.join(directory, 'people.csv');
  await writeFile(filePath, content);
  const { stdout } = await promisify(execFile)(
    path.join(SERVER_DIRECTORY, '.venv/bin/alongside'),
    ['import-people', filePath, '--church-id', churchId, '--region', 'FR'],
    {
      env: {
        ...process.env,
        DATABASE_URL: getTestServer().databaseUrl,
        PYTHONPATH: SERVER_DIRECTORY,
      },
    },
  ).finally(() => rm(directory, { recursive: true }));
  return stdout;
}

test('`alongside import-people` recreates the exported people in another church', async () => {
  const [source, target] = [await createChurchWithSteps(), await createChurchWithSteps()];
  await createPeople(source);

  const report = await runImportCommand(target.leader, await exportChurch(source.leader, 'csv'));

  expect(report).toMatch(/^created 3, skipped 0$/m);
  expect(report).not.toMatch(/^row |not imported/m);
  expect(await describePeople(target.leader)).toEqual(await describePeople(source.leader));
});
