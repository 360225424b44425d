import * as fc from 'fast-check';
import { synchronizeInOrder } from '../support/devices';
import { expectConvergence } from '../support/views';
import { EVENTS } from './events';
import { expectNoLostNote, expectNoRowOutOfScope } from './invariants';
import { createParticipants } from './participants';
import { WRITES } from './writes';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 5);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_TIMEOUT_MS = 60_000;

const OPERATIONS = { ...WRITES, ...EVENTS };
/** Every other operation has the weight 1. */
const WEIGHTS = {
  addNote: 4,
  editPerson: 3,
  movePerson: 2,
  reassignPerson: 4,
  synchronize: 5,
  loseResponse: 3,
  writeDuringPull: 3,
};

const commandArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(OPERATIONS).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  participantIndex: fc.nat(4),
  rowIndex: fc.nat(5),
  valueIndex: fc.nat(11),
});
const commandsArbitrary = fc.array(commandArbitrary, {
  minLength: 50,
  maxLength: 70,
  size: 'max',
});

/** The first round delivers every outbox, and the second what the later devices pushed. */
function synchronizeAll(participants) {
  const devices = participants.map(({ device }) => device);
  return synchronizeInOrder(...devices, ...devices);
}

async function runCommands(participants, commands) {
  for (const [index, participant] of participants.entries()) {
    await WRITES.capturePerson(participant, { text: `Person ${index}` });
  }
  await synchronizeAll(participants);
  for (const [index, { name, participantIndex, ...choices }] of commands.entries()) {
    await OPERATIONS[name](participants[participantIndex], { ...choices, text: `Text ${index}` });
  }
  await synchronizeAll(participants);
}

async function runSimulation(commands) {
  const participants = await createParticipants();

  await runCommands(participants, commands);

  for (const participant of participants) {
    await expectConvergence(participant.device, participant.login);
    await expectNoLostNote(participant);
    await expectNoRowOutOfScope(participant, participants);
    await participant.device.dispose();
  }
}

// `restartDuringSync` makes a commit fail, which the app logs.
beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation());

test(
  'after random writes and faults, devices converge, lose no note and hold nothing out of scope',
  () =>
    // Shrinking would take hundreds of further runs. The failure prints the commands.
    fc.assert(fc.property(commandsArbitrary, runSimulation), {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
    }),
  RUN_COUNT * RUN_TIMEOUT_MS,
);
