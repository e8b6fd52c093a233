import { startPreviewServer } from './server/previewServer';

console.log('Building the preview. The first build takes about a minute.');

startPreviewServer({
  port: Number(process.env.PORT ?? 8081),
  isDevelopment: true,
  captureDirectory: process.env.CAPTURE_DIRECTORY,
}).then(
  ({ url }) => console.log(`Cellvane is running at ${url}`),
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
