import { readdirSync, readFileSync } from 'fs';
import { runServer } from 'metro';
import path from 'path';
import {
  isBluetoothCapture,
  readCaptureDirectory,
} from '../../scripts/captures/captureFile';
import { createMetroConfig } from './metroConfig';

const HOST = '127.0.0.1';
const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

const FONT_PATHS = [
  ...readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts')).map(
    fileName => `assets/fonts/${fileName}`,
  ),
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
];

const FILE_PATHS_BY_URL = {
  '/': 'dev/page/index.html',
  '/app': 'dev/page/app.html',
  '/faultControls.js': 'dev/page/faultControls.js',
  '/canvaskit.js': 'node_modules/canvaskit-wasm/bin/full/canvaskit.js',
  '/canvaskit.wasm': 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
  '/sql.wasm': 'node_modules/sql.js/dist/sql-wasm-browser.wasm',
  ...Object.fromEntries(
    FONT_PATHS.map(fontPath => [`/fonts/${path.basename(fontPath)}`, fontPath]),
  ),
};

/** JSON has no typed arrays, so each notification becomes an array of numbers. */
const readCaptures = directory =>
  readCaptureDirectory(directory)
    .filter(isBluetoothCapture)
    .map(capture => ({
      name: path.parse(capture.fileName).name,
      capture: {
        ...capture,
        notifications: capture.notifications.map(bytes => [...bytes]),
      },
    }));

function createPageMiddleware({ bundlePath, captureDirectory }) {
  const jsonByUrl = {
    '/fonts.json': FONT_PATHS.map(fontPath => path.parse(fontPath).name),
    '/captures.json': captureDirectory ? readCaptures(captureDirectory) : [],
  };
  return (request, response, next) => {
    const [url] = request.url.split('?');
    const filePath = FILE_PATHS_BY_URL[url];
    if (filePath) {
      response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
      response.end(readFileSync(path.join(PROJECT_DIRECTORY, filePath)));
    } else if (url in jsonByUrl) {
      response.end(JSON.stringify(jsonByUrl[url]));
    } else if (url === '/app.js') {
      response.writeHead(302, { Location: bundlePath }).end();
    } else {
      next();
    }
  };
}

/**
 * Serves the browser preview on the loopback interface, and resolves once its bundle is built.
 * With `isDevelopment`, the bundle has React's checks and follows changes to the source.
 *
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function startPreviewServer({
  port = 0,
  isDevelopment = false,
  captureDirectory,
} = {}) {
  const bundlePath = `/dev/index.bundle?platform=web&dev=${isDevelopment}&minify=false`;
  const { httpServer } = await runServer(createMetroConfig(port), {
    host: HOST,
    watch: isDevelopment,
    unstable_extraMiddleware: [
      createPageMiddleware({ bundlePath, captureDirectory }),
    ],
  });
  const url = `http://${HOST}:${httpServer.address().port}`;
  const close = () =>
    new Promise(resolve => {
      httpServer.close(resolve);
      httpServer.closeAllConnections();
    });

  const response = await fetch(url + bundlePath);
  const responseText = await response.text();
  if (!response.ok) {
    await close();
    throw new Error(
      `The preview bundle failed to build: ${JSON.parse(responseText).message}`,
    );
  }
  return { url, close };
}
