// Writes the About screen's licence list from the source maps of `npm run bundle`.
import fs from 'fs';
import path from 'path';
import { dependencies } from '../package.json';

const SOURCE_MAP_PATHS = [
  'build/android/index.bundle.map',
  'build/ios/index.bundle.map',
];
const FONT_LICENSE_DIRECTORY = 'assets/licenses';
const OUTPUT_PATH = 'src/config/licenses.json';
const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /^\s*(Copyright (\(c\)|©|\d{4})|\(c\) \d{4}).*$/gim;

const readText = filePath => fs.readFileSync(filePath, 'utf8');

function listPackageDirectories() {
  const bundledDirectories = SOURCE_MAP_PATHS.flatMap(
    mapPath => JSON.parse(readText(mapPath)).sources,
  ).flatMap(source => source.match(PACKAGE_DIRECTORY)?.[0] ?? []);
  return [
    ...bundledDirectories,
    ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ];
}

function readPackageNotice(directory) {
  const { name, license } = JSON.parse(
    readText(path.join(directory, 'package.json')),
  );
  const fileName = fs
    .readdirSync(directory)
    .find(entry => /^licen[cs]e/i.test(entry));
  return {
    name,
    license,
    text: fileName ? readText(path.join(directory, fileName)) : '',
  };
}

const readFontNotice = fileName => ({
  name: path.parse(fileName).name,
  license: 'OFL-1.1',
  text: readText(path.join(FONT_LICENSE_DIRECTORY, fileName)),
});

/** Returns the terms without their copyright lines and without hard line breaks. */
const extractTerms = text =>
  text
    .replace(COPYRIGHT_LINE, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');

const notices = [
  ...listPackageDirectories().map(readPackageNotice),
  ...fs.readdirSync(FONT_LICENSE_DIRECTORY).map(readFontNotice),
];
const uniqueNotices = [
  ...new Map(notices.map(notice => [notice.name, notice])).values(),
].sort((first, second) => first.name.localeCompare(second.name, 'en'));

// Each licence's terms are stored once, in the wording of its shortest copy.
const termsByLicense = {};
for (const { license, text } of uniqueNotices) {
  const terms = extractTerms(text);
  if (
    /warrant/i.test(terms) &&
    terms.length < (termsByLicense[license]?.length ?? Infinity)
  ) {
    termsByLicense[license] = terms;
  }
}

const components = uniqueNotices.map(({ name, license, text }) => ({
  name,
  license,
  copyright: (text.match(COPYRIGHT_LINE) ?? [])
    .map(line => line.trim())
    .join('\n'),
}));

fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ components, termsByLicense }, null, 2)}\n`,
);
console.log(`${OUTPUT_PATH}: ${components.length} components`);
