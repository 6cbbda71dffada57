import {
  PBXFileReference,
  PBXGroup,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import path from 'node:path';
import plist, { type PlistObject } from 'plist';
import { listFiles, readText, resolvePath } from '../repositoryFiles';

export type Target = {
  name: string;
  /** The Release build settings of the target itself. */
  settings: Record<string, unknown>;
  /** The paths of its sources and resources, from the repository root. */
  filePaths: string[];
  embeddedProducts: string[];
};

function readPlist(filePath: string): PlistObject {
  return plist.parse(readText(filePath)) as PlistObject;
}

export function listAppleFiles(extension: string): string[] {
  return ['ios', 'macos'].flatMap(directory => listFiles(directory, extension));
}

function collectFilePaths(
  group: PBXGroup,
  parentDirectory: string,
): [uuid: string, filePath: string][] {
  const directory = path.posix.join(parentDirectory, group.props.path ?? '');
  return group.props.children.flatMap(child => {
    if (PBXGroup.is(child)) {
      return collectFilePaths(child, directory);
    }
    return PBXFileReference.is(child) && child.props.sourceTree === '<group>'
      ? [[child.uuid, path.posix.join(directory, child.props.path ?? '')]]
      : [];
  });
}

function getFileReferences(
  target: PBXNativeTarget,
  phaseType: string,
): { uuid: string; getDisplayName(): string }[] {
  return target.props.buildPhases
    .filter(phase => phase.isa === phaseType)
    .flatMap(phase => phase.props.files)
    .flatMap(file => file.props.fileRef ?? []);
}

export function readTargets(projectPath: string): Target[] {
  const { rootObject } = XcodeProject.open(resolvePath(projectPath));
  const pathsByUuid = new Map(
    collectFilePaths(
      rootObject.props.mainGroup,
      path.posix.join(projectPath, '../..'),
    ),
  );
  return rootObject.props.targets.filter(PBXNativeTarget.is).map(target => ({
    name: target.props.name,
    settings: { ...target.getDefaultConfiguration().props.buildSettings },
    filePaths: [
      ...getFileReferences(target, 'PBXSourcesBuildPhase'),
      ...getFileReferences(target, 'PBXResourcesBuildPhase'),
    ].flatMap(file => pathsByUuid.get(file.uuid) ?? []),
    embeddedProducts: getFileReferences(target, 'PBXCopyFilesBuildPhase').map(
      file => file.getDisplayName(),
    ),
  }));
}

export const iosTargets = readTargets('ios/Bellhour.xcodeproj/project.pbxproj');

export function getIosTarget(name: string): Target {
  const target = iosTargets.find(candidate => candidate.name === name);
  if (!target) {
    throw new Error(`The iOS project has no target named ${name}.`);
  }
  return target;
}

export function readInfoPlist(target: Target): PlistObject {
  return readPlist(`ios/${target.settings.INFOPLIST_FILE}`);
}

export function readEntitlements(target: Target): PlistObject {
  return readPlist(`ios/${target.settings.CODE_SIGN_ENTITLEMENTS}`);
}
