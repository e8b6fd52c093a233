import fs from 'fs';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';

const readText = filePath => fs.readFileSync(filePath, 'utf8');

const xcodeProject = readText('ios/Cellvane.xcodeproj/project.pbxproj');

it.each(fs.readdirSync('assets/fonts'))('registers %s on iOS', fileName => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(readText('ios/Cellvane/Info.plist')).toContain(
    `<string>${fileName}</string>`,
  );
});

it('gives both projects the version of package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

it.each([
  'android/app/src/main/java/app/cellvane/MainActivity.kt',
  'ios/Cellvane/SceneDelegate.swift',
])('%s starts the component that index.js registers', filePath => {
  expect(readText(filePath)).toContain(`"${appName}"`);
});
