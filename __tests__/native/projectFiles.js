import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

export const PROJECT_ROOT = path.join(__dirname, '../..');

export const resolvePath = relativePath =>
  path.join(PROJECT_ROOT, relativePath);

export const readBytes = relativePath =>
  fs.readFileSync(resolvePath(relativePath));

export const readText = relativePath => readBytes(relativePath).toString();

export const readJson = relativePath => JSON.parse(readText(relativePath));

export const readPlist = relativePath => plist.parse(readText(relativePath));

/** Every element is an array; attributes are strings without their prefix. */
export const readXml = relativePath =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name, xmlPath, isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(relativePath), true);

/** Drops full-line # and // comments, so a disabled line satisfies no test. */
export const readCode = relativePath =>
  readText(relativePath).replace(/^\s*(#|\/\/).*$/gm, '');

export const listFontFiles = () =>
  fs
    .readdirSync(resolvePath('src/assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'));

const readXcodeProject = () =>
  xcode
    .project(resolvePath('ios/Duskline.xcodeproj/project.pbxproj'))
    .parseSync();

/** Returns the app target's settings for 'Debug' or 'Release'. */
export const readXcodeBuildSettings = configurationName =>
  Object.values(readXcodeProject().pbxXCBuildConfigurationSection()).find(
    ({name, buildSettings}) =>
      name === configurationName && buildSettings.PRODUCT_NAME === 'Duskline',
  ).buildSettings;

/** Returns the files that Xcode copies into the app, relative to the root. */
export const listXcodeResources = () => {
  const project = readXcodeProject();
  return project.pbxResourcesBuildPhaseObj().files.map(({value}) => {
    const {fileRef} = project.pbxBuildFileSection()[value];
    const quotedPath = project.pbxFileReferenceSection()[fileRef].path;
    return path.posix.join('ios', quotedPath.replaceAll('"', ''));
  });
};
