import { buildWav, drawPortrait } from '../../dev/adapters/sampleMedia';
import type { TestDevice } from './TestDevice';

/** Answers the `/media` requests of one device. A key that starts with "photo" names a picture. */
export class FakeMediaServer {
  /** The `id` of every upload attempt. */
  readonly uploadIds: string[] = [];
  readonly downloadedKeys: string[] = [];
  /** Decides the response to an upload. By default, it is `acceptance`. */
  answerUpload = async (acceptance: Response): Promise<Response> => acceptance;

  constructor(device: TestDevice) {
    device.adapters.network.interceptor = async (request, forward) => {
      const [, resource, key] = new URL(request.url).pathname.split('/');
      if (resource !== 'media') return forward();
      return key ? this.handleDownload(key) : this.handleUpload(request);
    };
  }

  failUploads(status: number, code?: string): void {
    this.answerUpload = async () => new Response(JSON.stringify({ code }), { status });
  }

  acceptUploads(): void {
    this.answerUpload = async acceptance => acceptance;
  }

  /** Resolves once the next upload is in flight, with the function that lets it succeed. */
  holdNextUpload(): Promise<() => void> {
    return new Promise(reportStart => {
      this.answerUpload = acceptance => {
        this.acceptUploads();
        return new Promise(respond => reportStart(() => respond(acceptance)));
      };
    });
  }

  private async handleUpload(request: Request): Promise<Response> {
    const body = await request.text();
    const readField = (name: string) => new RegExp(`name="${name}"\\s+(\\S+)`).exec(body)?.[1];
    this.uploadIds.push(String(readField('id')));
    return this.answerUpload(
      Response.json({ mediaKey: `${readField('kind')}_${readField('id')}` }),
    );
  }

  private handleDownload(key: string): Response {
    this.downloadedKeys.push(key);
    return key.startsWith('photo')
      ? new Response(drawPortrait(0), { headers: { 'Content-Type': 'image/gif' } })
      : new Response(buildWav(20_000), { headers: { 'Content-Type': 'audio/x-wav' } });
  }
}
