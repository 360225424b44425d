import { createLogin, type Login } from '../../dev/testServer';
import type { Role } from '../../src/domain/membership';
import type { TestDevice } from '../../src/test/TestDevice';
import { createSteps } from '../support/churches';
import { startDevice } from '../support/devices';

/** A member, their device, and what the simulation knows of them without asking either side. */
export interface Participant {
  login: Login;
  /** The first leader of the member's church, whose role never changes. */
  leader: Login;
  role: Role;
  device: TestDevice;
  capturedPersonIds: string[];
  writtenNoteTexts: string[];
  /** Sends the device's last push again, as a delayed duplicate would arrive. */
  replayLastPush?: () => Promise<Response>;
}

/** Creates five members in two churches, each with a synced device. */
export async function createParticipants(): Promise<Participant[]> {
  return [
    ...(await createChurchParticipants(['staff', 'volunteer', 'volunteer'])),
    ...(await createChurchParticipants([])),
  ];
}

async function createChurchParticipants(otherRoles: Role[]): Promise<Participant[]> {
  const leader = await createLogin('leader');
  await createSteps(leader);
  const participants = [await createParticipant(leader, leader, 'leader')];
  for (const role of otherRoles) {
    // The name orders the members, whose ids differ between two runs of one seed.
    const login = await createLogin(role, leader, `Member ${participants.length}`);
    participants.push(await createParticipant(login, leader, role));
  }
  return participants;
}

async function createParticipant(login: Login, leader: Login, role: Role): Promise<Participant> {
  const device = await startDevice(login);
  return { login, leader, role, device, capturedPersonIds: [], writtenNoteTexts: [] };
}
