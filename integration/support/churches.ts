/** Sets up and changes a church directly on the real server, as other members' devices would. */
import { createLogin, pushRows, requestJson, type Login } from '../../dev/testServer';
import type { Person, Step } from '../../src/db/tables';
import type { ApiSchemas } from '../../src/services/api/types';
import { buildPerson, buildPipeline, buildStep } from '../../src/test/factories';

/** Creates a church with a leader, a volunteer, and a person who is assigned to the volunteer. */
export async function createChurch(
  personValues?: Partial<Person>,
): Promise<{ leader: Login; volunteer: Login; personId: string }> {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader);
  const person = buildPerson({ assigneeId: volunteer.memberId, ...personValues });
  await pushRows(leader, 'create', 'people', [person]);
  return { leader, volunteer, personId: person.id };
}

/** Creates a pipeline, and returns its three steps. */
export async function createSteps(manager: Login): Promise<Step[]> {
  const pipeline = buildPipeline();
  const steps = [0, 1, 2].map(order => buildStep({ pipelineId: pipeline.id, order }));
  await pushRows(manager, 'create', 'pipelines', [pipeline]);
  await pushRows(manager, 'create', 'steps', steps);
  return steps;
}

export function assignPerson(manager: Login, personId: string, assignee: Login): Promise<void> {
  return pushRows(manager, 'update', 'people', [{ id: personId, assigneeId: assignee.memberId }]);
}

export function erasePerson(manager: Login, personId: string): Promise<void> {
  return requestJson(manager, 'POST', `/people/${personId}/erase`);
}

export function updateMember(
  manager: Login,
  member: Login,
  values: ApiSchemas['MemberUpdate'],
): Promise<unknown> {
  return requestJson(manager, 'PATCH', `/members/${member.memberId}`, values);
}

/** Ends every session of `login` except that of `login.tokens`, by setting its password again. */
export function endOtherSessions(login: Login): Promise<void> {
  const body = { currentPassword: login.password, newPassword: login.password };
  return requestJson(login, 'POST', '/auth/change-password', body);
}

/** Lists the sessions of `login` except that of `login.tokens`. */
export async function listOtherDevices(login: Login): Promise<ApiSchemas['Device'][]> {
  const path = `/members/${login.memberId}/devices`;
  const { devices } = await requestJson<ApiSchemas['DeviceList']>(login, 'GET', path);
  return devices.filter(device => !device.current);
}

export async function revokeOtherDevices(login: Login): Promise<void> {
  for (const { id } of await listOtherDevices(login))
    await requestJson(login, 'DELETE', `/devices/${id}`);
}
