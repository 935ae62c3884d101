import {displayName, name as appName} from '../../app.json';
import {version} from '../../package.json';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/assets/palette';
import {
  listFontFiles,
  listXcodeResources,
  readBytes,
  readCode,
  readJson,
  readPlist,
  readXcodeBuildSettings,
  readXml,
} from './projectFiles';

const CATALOG_DIRECTORY = 'ios/Duskline/Images.xcassets';
const PRIVACY_MANIFEST_PATH = 'ios/Duskline/PrivacyInfo.xcprivacy';
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Duskline/Info.plist');
const podfile = readCode('ios/Podfile');
const appDelegate = readCode('ios/Duskline/AppDelegate.swift');

const readPngHeader = relativePath => {
  const bytes = readBytes(relativePath);
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes[25],
  };
};

const formatHexColor = channels =>
  `#${Buffer.from(channels).toString('hex').toUpperCase()}`;

const readColorSet = name =>
  readJson(`${CATALOG_DIRECTORY}/${name}.colorset/Contents.json`).colors.map(
    ({color: {components}}) =>
      formatHexColor(
        [components.red, components.green, components.blue].map(Number),
      ),
  );

const readLaunchView = () => {
  const {document} = readXml('ios/Duskline/LaunchScreen.storyboard');
  return document[0].scenes[0].scene[0].objects[0].viewController[0].view[0];
};

const listApiReasons = manifestPath =>
  readPlist(manifestPath).NSPrivacyAccessedAPITypes.flatMap(entry =>
    entry.NSPrivacyAccessedAPITypeReasons.map(
      reason => `${entry.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );

describe.each(['Debug', 'Release'])('%s configuration', configurationName => {
  const settings = readXcodeBuildSettings(configurationName);

  test('has the entitlement for reading the SSID', () => {
    expect(readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
      'com.apple.developer.networking.wifi-info': true,
    });
  });

  test('has the bundle identifier com.duskline.app', () => {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toMatch(
      /^"?com\.duskline\.app"?$/,
    );
  });

  test('has the version in package.json', () => {
    expect(settings.MARKETING_VERSION).toBe(version);
  });

  test("has Android's versionCode as its build number", () => {
    expect(readCode('android/app/build.gradle')).toContain(
      `versionCode ${settings.CURRENT_PROJECT_VERSION}\n`,
    );
  });

  test('targets iPhone only', () => {
    expect(settings.TARGETED_DEVICE_FAMILY).toBe(1);
  });
});

describe('permissions and network', () => {
  test.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ])('%s states the purpose', key => {
    expect(infoPlist[key]).toMatch(/^Duskline uses .+ to .+\.$/);
  });

  test('the Podfile compiles the two permission handlers', () => {
    expect(podfile).toContain('react-native-permissions/scripts/setup.rb');
    expect(podfile).toContain(
      "setup_permissions(['Bluetooth', 'LocationWhenInUse'])",
    );
  });

  test('cleartext HTTP is allowed for private addresses only', () => {
    const exception = {NSExceptionAllowsInsecureHTTPLoads: true};

    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        '10.0.0.0/8': exception,
        '172.16.0.0/12': exception,
        '192.168.0.0/16': exception,
      },
    });
  });
});

describe('privacy manifest', () => {
  test('is copied into the app', () => {
    expect(listXcodeResources()).toContain(PRIVACY_MANIFEST_PATH);
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist(PRIVACY_MANIFEST_PATH)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(['realm', 'react-native-device-info/ios'])(
    'includes the API reasons of %s',
    directory => {
      const libraryPath = `node_modules/${directory}/PrivacyInfo.xcprivacy`;

      expect(listApiReasons(PRIVACY_MANIFEST_PATH)).toEqual(
        expect.arrayContaining(listApiReasons(libraryPath)),
      );
    },
  );
});

describe('linking', () => {
  test('pods are not built as frameworks', () => {
    expect(podfile).not.toContain('use_frameworks!');
  });

  test('the interop layer for legacy modules is not disabled', () => {
    expect(appDelegate).not.toContain('RCTEnableTurboModuleInterop');
  });

  test('AppDelegate renders the component named in app.json', () => {
    expect(appDelegate).toContain(`withModuleName: "${appName}"`);
  });
});

describe('appearance', () => {
  test('the display name equals the one in app.json', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(displayName);
  });

  test('the only orientation is portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('UIAppFonts lists the text and icon fonts', () => {
    expect(infoPlist.UIAppFonts).toEqual([
      ...listFontFiles(),
      'MaterialDesignIcons.ttf',
    ]);
  });

  test.each(listFontFiles())('%s is copied into the app', fileName => {
    expect(listXcodeResources()).toContain(`src/assets/fonts/${fileName}`);
  });

  test.each([
    ['Background', 'background'],
    ['AccentColor', 'primary'],
  ])('the %s color set equals the palettes', (name, token) => {
    expect(readColorSet(name)).toEqual([
      LIGHT_PALETTE[token],
      DARK_PALETTE[token],
    ]);
  });

  test.each(
    readJson(`${CATALOG_DIRECTORY}/AppIcon.appiconset/Contents.json`).images,
  )('the $size icon at $scale is opaque and has that size', image => {
    const pixelSize = parseFloat(image.size) * parseFloat(image.scale);

    expect(
      readPngHeader(
        `${CATALOG_DIRECTORY}/AppIcon.appiconset/${image.filename}`,
      ),
    ).toEqual({
      width: pixelSize,
      height: pixelSize,
      colorType: PNG_COLOR_TYPE_RGB,
    });
  });

  test('the launch screen shows the lamp and no text', () => {
    const [subviews] = readLaunchView().subviews;

    expect(subviews.imageView[0].image).toBe('LaunchLamp');
    expect(subviews.label).toBeUndefined();
  });

  test('the launch screen has the header color', () => {
    const [{red, green, blue}] = readLaunchView().color;
    const channels = [red, green, blue].map(value => Math.round(value * 255));

    expect(formatHexColor(channels)).toBe(LIGHT_PALETTE.header);
  });
});
