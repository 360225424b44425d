/** What happens to a device: sync cycles with and without faults, a wrong clock, a new role. */
import type { Role } from '../../src/domain/membership';
import { addDaysToNow } from '../../src/test/factories';
import {
  duplicateRequest,
  interceptPath,
  loseRequest,
  loseResponse,
  PULL_PATH,
  PUSH_PATH,
  runBeforeResponse,
  synchronizeWith,
} from '../../src/test/interceptors';
import { updateMember } from '../support/churches';
import { expectPendingEditsToShow } from './invariants';
import { pickItem, WRITES, type Choices, type Operation } from './writes';

export const EVENTS = {
  synchronize: participant =>
    synchronizeWith(
      participant.device,
      interceptPath(PUSH_PATH, (request, forward) => {
        participant.replayLastPush = () => fetch(request.clone());
        return forward();
      }),
    ),
  loseRequest: ({ device }, choices) => synchronizeWith(device, loseRequest(pickPath(choices))),
  loseResponse: ({ device }, choices) => synchronizeWith(device, loseResponse(pickPath(choices))),
  duplicatePush: ({ device }) => synchronizeWith(device, duplicateRequest(PUSH_PATH)),
  replayLastPush: async ({ replayLastPush }) => (await replayLastPush?.())?.text(),
  /** The server has answered, and the app dies before it commits the answer. */
  async restartDuringSync({ device }, choices) {
    const { sqlite } = device.adapters;
    await synchronizeWith(
      device,
      runBeforeResponse(pickPath(choices), () => (sqlite.isDiskFull = true)),
    );
    sqlite.isDiskFull = false;
    await device.restart();
  },
  async writeDuringPull(participant, choices) {
    const write = pickItem<Operation>(Object.values(WRITES), choices.rowIndex + choices.valueIndex);
    await synchronizeWith(
      participant.device,
      runBeforeResponse(PULL_PATH, () => write?.(participant, choices)),
    );
    await expectPendingEditsToShow(participant);
  },
  retryRejections: ({ device }) => device.workspace.sync.retryActions(),
  async setClockYearOff({ device }, { valueIndex }) {
    device.adapters.clock.setTime(addDaysToNow(valueIndex % 2 === 0 ? 365 : -365));
  },
  async changeRole(participant) {
    if (participant.login === participant.leader) return;
    const role: Role = participant.role === 'volunteer' ? 'staff' : 'volunteer';
    await updateMember(participant.leader, participant.login, { role });
    participant.role = role;
  },
} satisfies Record<string, Operation>;

function pickPath({ valueIndex }: Choices): string {
  return valueIndex % 2 === 0 ? PUSH_PATH : PULL_PATH;
}
