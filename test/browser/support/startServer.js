import { startPreviewServer } from '../../../dev/server/previewServer';

export default async function startServer() {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
