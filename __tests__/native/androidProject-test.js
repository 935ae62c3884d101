import {displayName, name as appName} from '../../app.json';
import {version} from '../../package.json';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/assets/palette';
import {listFontFiles, readBytes, readCode, readXml} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const [manifest] = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const [activity] = application.activity;
const rootGradle = readCode('android/build.gradle');
const appGradle = readCode('android/app/build.gradle');
const gradleProperties = readCode('android/gradle.properties');
const mainActivity = readCode(
  `${MAIN_DIRECTORY}/java/com/duskline/app/MainActivity.kt`,
);

const findPermission = name =>
  manifest['uses-permission'].find(
    permission => permission.name === `android.permission.${name}`,
  );

// reference has the form '@xml/locale_config'.
const readResource = reference =>
  readXml(`${MAIN_DIRECTORY}/res/${reference.slice(1)}.xml`);

const mapTextByName = elements =>
  Object.fromEntries(elements.map(element => [element.name, element['#text']]));

const readColors = directory =>
  mapTextByName(readResource(`@${directory}/colors`).resources[0].color);

const readTheme = () =>
  mapTextByName(readResource('@values/styles').resources[0].style[0].item);

describe('permissions', () => {
  test('the manifest declares only the permissions in use', () => {
    const names = manifest['uses-permission'].map(({name}) =>
      name.replace('android.permission.', ''),
    );

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('a Bluetooth scan needs no location permission', () => {
    expect(rootGradle).toMatch(/minSdkVersion = 31$/m);
    expect(findPermission('BLUETOOTH_SCAN').usesPermissionFlags).toBe(
      'neverForLocation',
    );
  });

  test.each(['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'])(
    '%s has no maximum API level',
    name => {
      expect(findPermission(name).maxSdkVersion).toBeUndefined();
    },
  );

  test('the store requires Bluetooth LE', () => {
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.bluetooth_le',
      required: 'true',
    });
  });

  test('the Bluetooth settings activity is visible to the app', () => {
    expect(manifest.queries[0].intent).toContainEqual({
      action: [{name: 'android.settings.BLUETOOTH_SETTINGS'}],
    });
  });
});

describe('network and privacy', () => {
  test('release builds allow cleartext HTTP', () => {
    expect(application.usesCleartextTraffic).toBe('true');
  });

  test('the target is API 36, without ACCESS_LOCAL_NETWORK', () => {
    expect(rootGradle).toMatch(/targetSdkVersion = 36$/m);
    expect(findPermission('ACCESS_LOCAL_NETWORK')).toBeUndefined();
  });

  test('backup is disabled', () => {
    expect(application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    "%s excludes the Realm file's directory",
    section => {
      const [rules] = readResource(application.dataExtractionRules)[
        'data-extraction-rules'
      ];

      expect(rules[section][0].exclude).toContainEqual({
        domain: 'file',
        path: '.',
      });
    },
  );

  test('the install referrer client is excluded', () => {
    expect(appGradle).toContain('exclude group: "com.android.installreferrer"');
  });
});

describe('release', () => {
  test('the application ID is com.duskline.app', () => {
    expect(appGradle).toContain('applicationId "com.duskline.app"');
  });

  test('versionName equals the version in package.json', () => {
    expect(appGradle).toContain(`versionName "${version}"`);
  });

  test('the release build type uses only the release signing configuration', () => {
    const [, releaseBlock] = appGradle.match(
      /buildTypes \{.*?release \{(.*?)\}/s,
    );

    expect(releaseBlock).toContain('signingConfigs.findByName("release")');
    expect(releaseBlock).not.toContain('debug');
  });

  test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    'the release %s comes from keystore.properties',
    key => {
      expect(appGradle).toMatch(
        new RegExp(`${key} .*keystoreProperties\\["${key}"\\]`),
      );
    },
  );

  test('keystore.properties is ignored by git', () => {
    expect(readCode('.gitignore')).toContain('/android/keystore.properties');
  });
});

describe('activity', () => {
  test('renders the component named in app.json', () => {
    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test("sets react-native-screens' fragment factory before onCreate", () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  test('is portrait', () => {
    expect(activity.screenOrientation).toBe('portrait');
  });

  test('leaves keyboard avoidance to KeyboardAvoidingView', () => {
    expect(gradleProperties).toMatch(/^edgeToEdgeEnabled=true$/m);
    expect(activity.windowSoftInputMode).toBe('adjustResize');
  });
});

describe('appearance', () => {
  test('the label is the display name in app.json', () => {
    const [{string}] = readResource('@values/strings').resources;

    expect(application.label).toBe('@string/app_name');
    expect(mapTextByName(string).app_name).toBe(displayName);
  });

  test.each([
    ['values', LIGHT_PALETTE],
    ['values-night', DARK_PALETTE],
  ])('the colors in %s equal the palette', (directory, palette) => {
    const {background, primary} = palette;

    expect(readColors(directory)).toMatchObject({background, primary});
  });

  test("the theme replaces AppCompat's background and accent", () => {
    expect(readTheme()).toMatchObject({
      'android:windowBackground': '@color/background',
      colorAccent: '@color/primary',
    });
  });

  test('the splash screen is the lamp on the header color', () => {
    expect(readColors('values').brand).toBe(LIGHT_PALETTE.header);
    expect(readTheme()).toMatchObject({
      'android:windowSplashScreenBackground': '@color/brand',
      'android:windowSplashScreenAnimatedIcon':
        '@drawable/ic_launcher_foreground',
    });
  });

  test.each(['foreground', 'monochrome'])(
    'the adaptive icon has a %s vector',
    layer => {
      const [icon] = readResource('@mipmap-anydpi/ic_launcher')[
        'adaptive-icon'
      ];

      expect(readResource(icon[layer][0].drawable).vector).toHaveLength(1);
    },
  );

  test.each(listFontFiles())('the assets contain a copy of %s', fileName => {
    const copy = readBytes(`${MAIN_DIRECTORY}/assets/fonts/${fileName}`);

    expect(copy.equals(readBytes(`src/assets/fonts/${fileName}`))).toBe(true);
  });
});
