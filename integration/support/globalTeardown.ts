export default function tearDownServer(): Promise<void> {
  return globalThis.stopTestServer();
}
