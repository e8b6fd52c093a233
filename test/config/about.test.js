import { readFileSync } from 'fs';
import app from '../../app.json';
import { dependencies, version } from '../../package.json';
import { components, termsByLicense } from '../../src/config/licenses.json';

test('the licence list has every dependency', () => {
  expect(components.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('every listed licence has its terms', () => {
  expect(components.filter(({ license }) => !termsByLicense[license])).toEqual(
    [],
  );
});

test('About shows the version of the package', () => {
  expect(app.version).toBe(version);
});

test.each([
  ['android/app/build.gradle', `versionName "${version}"`],
  ['ios/Cellvane.xcodeproj/project.pbxproj', `MARKETING_VERSION = ${version};`],
])('%s has the version of the package', (filePath, expectedLine) => {
  expect(readFileSync(filePath, 'utf8')).toContain(expectedLine);
});
