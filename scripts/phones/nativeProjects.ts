import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { runExpo } from '../lib/expo';
import { noneOf, type Finding } from './finding';

const APP_NAME = 'Game Gear Search';
const IOS_MINIMUM = '16.4';
const ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE', 'BILLING'];
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/icons', 'modules'];

const read = (...parts: string[]) => fs.readFileSync(path.join(...parts), 'utf8');
const captures = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map((match) => match[1]);
const missingFrom = (folder: string, files: string[]) =>
  files.filter((file) => !fs.existsSync(path.join(folder, file))).map((file) => `no ${file}`);

/** Gradle adds what the libraries' manifests ask for, less what the app's removes. */
function mergedPermissions(appManifest: string): string[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .map((file) => read(file));
  const asked = captures(
    [appManifest, ...libraryManifests].join(),
    /<uses-permission[^>]*?name="[\w.]*\.(\w+)"/g,
  );
  const removed = captures(
    appManifest,
    /<uses-permission[^>]*?name="[\w.]*\.(\w+)"[^>]*tools:node="remove"/g,
  );
  return [...new Set(asked)].filter((name) => !removed.includes(name));
}

function checkAndroid(project: string): Finding[] {
  const main = path.join(project, 'android/app/src/main');
  const manifest = read(main, 'AndroidManifest.xml');
  const permissions = mergedPermissions(manifest);
  const linked = execSync('npx expo-modules-autolinking resolve --platform android --json', {
    encoding: 'utf8',
  });
  return [
    ['android asks for the camera', permissions.includes('CAMERA')],
    noneOf(
      `android asks for nothing but ${ANDROID_PERMISSIONS.join(', ')}`,
      permissions.filter((name) => !ANDROID_PERMISSIONS.includes(name)),
    ),
    ['android backs up its data', manifest.includes('android:allowBackup="true"')],
    ['android has the name', read(main, 'res/values/strings.xml').includes(`"app_name">${APP_NAME}<`)],
    ['android has the splash', read(main, 'res/values/styles.xml').includes('@drawable/splashscreen_logo')],
    noneOf(
      'android has the icon and the splash image',
      missingFrom(main, [
        'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
        'res/drawable-xxxhdpi/splashscreen_logo.png',
      ]),
    ),
    ['android links the share module', linked.includes('expo.modules.sharechooser.ShareChooserModule')],
  ];
}

function checkIos(project: string): Finding[] {
  const app = path.join(project, 'ios', APP_NAME.replaceAll(' ', ''));
  const plist = read(app, 'Info.plist').replace(/>\s+</g, '><');
  const minimums = [
    ...captures(read(`${app}.xcodeproj`, 'project.pbxproj'), /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g),
    JSON.parse(read(project, 'ios/Podfile.properties.json'))['ios.deploymentTarget'],
  ];
  return [
    ['ios gives its reason for the camera', /NSCameraUsageDescription<\/key><string>[^<]*charm/.test(plist)],
    noneOf('ios asks for nothing else', captures(plist, /<key>(?!NSCamera)(\w+UsageDescription)</g)),
    [`ios needs ${IOS_MINIMUM}`, minimums.every((version) => version === IOS_MINIMUM)],
    ['ios backs up its data', plist.includes('RCTAsyncStorageExcludeFromBackup</key><false/>')],
    ['ios has the name', plist.includes(`CFBundleDisplayName</key><string>${APP_NAME}<`)],
    ['ios has the splash', read(app, 'SplashScreen.storyboard').includes('SplashScreenLogo')],
    noneOf(
      'ios has the icon and the splash image',
      missingFrom(path.join(app, 'Images.xcassets'), [
        'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
        'SplashScreenLogo.imageset/image@3x.png',
      ]),
    ),
  ];
}

/** Prebuild writes into its project, so it gets a copy. */
export function checkNativeProjects(project: string): Finding[] {
  for (const input of PREBUILD_INPUTS) fs.cpSync(input, path.join(project, input), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  runExpo(`prebuild "${project}" --no-install`);
  return [...checkAndroid(project), ...checkIos(project)];
}
