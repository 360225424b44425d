import type { StoreApi } from 'zustand/vanilla';
import { uploadsQuery, type Upload } from '../db/queries/mediaFiles';
import type { MediaService } from '../services/media/mediaService';
import { buildPerson } from './factories';
import type { RowsByTable } from './FakeBackend';
import { createSignedInDevice, type DeviceAndBackend } from './fakeDevices';
import { FakeMediaServer } from './FakeMediaServer';
import type { TestDevice } from './TestDevice';

export const anna = buildPerson({ firstName: 'Anna' });

/** Returns a device that holds `anna`, with a stopped clock and a server for its files. */
export async function createMediaDevice({
  rows,
  syncsAutomatically,
}: { rows?: RowsByTable; syncsAutomatically?: boolean } = {}): Promise<
  DeviceAndBackend & { mediaServer: FakeMediaServer }
> {
  const { device, backend } = await createSignedInDevice({
    rows: { people: [anna], ...rows },
    syncsAutomatically,
  });
  advanceClock(device, 0);
  return { device, backend, mediaServer: new FakeMediaServer(device) };
}

export function getMedia(device: TestDevice): MediaService {
  return device.workspace.services.media;
}

/** Moves the clock forward and stops it there, so that a slow machine changes no duration. */
export function advanceClock({ adapters: { clock } }: TestDevice, durationMs: number): void {
  const timeMs = clock.now().getTime() + durationMs;
  clock.now = () => new Date(timeMs);
}

/** Starts a recording, lets `durationMs` pass, and returns the id of its draft. */
export async function startRecording(
  device: TestDevice,
  personId = anna.id,
  durationMs = 2_000,
): Promise<string> {
  const { recorder } = getMedia(device);
  device.adapters.permissions.setStatus('microphone', 'granted');
  await recorder.startRecording(personId);
  advanceClock(device, durationMs);
  return String(recorder.store.getState().draftId);
}

export async function recordVoiceNote(device: TestDevice, personId = anna.id): Promise<string> {
  const id = await startRecording(device, personId);
  await getMedia(device).recorder.saveRecording();
  return id;
}

/** Pushes the rows, uploads the due files, pushes their keys, and waits for the cleanup. */
export async function synchronizeMedia(device: TestDevice): Promise<void> {
  await device.synchronize();
  await getMedia(device).uploads.uploadDueFiles();
  await device.synchronize();
  await getMedia(device).cleanup.waitUntilIdle();
}

export function listUploads(device: TestDevice): Promise<Upload[]> {
  return device.workspace.database.runQuery(uploadsQuery, undefined);
}

/** Resolves once the state of `store` satisfies `predicate`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<State> {
  return new Promise(resolve => {
    const checkState = (state: State) => predicate(state) && resolve(state);
    store.subscribe(checkState);
    checkState(store.getState());
  });
}
