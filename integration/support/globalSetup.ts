import { startTestServer } from '../../dev/testServer';

declare global {
  var stopTestServer: () => Promise<void>;
}

export default async function setUpServer(): Promise<void> {
  globalThis.stopTestServer = await startTestServer();
}
