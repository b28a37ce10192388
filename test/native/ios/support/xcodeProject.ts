import { parse } from '@bacons/xcode/json';
import path from 'node:path';
import { readIosFile, type TargetName } from './iosFiles';

/** The fields of project.pbxproj objects that the checks read. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  buildConfigurationList?: string;
  buildSettings?: Record<string, unknown>;
  buildConfigurations?: string[];
  buildPhases?: string[];
  children?: string[];
  files?: string[];
}

export const PROJECT_TEXT = readIosFile('Jotbell.xcodeproj/project.pbxproj');

export const PROJECT = parse(PROJECT_TEXT) as unknown as {
  rootObject: string;
  objects: Record<string, ProjectObject>;
};

export function getObject(objectId: string | undefined): ProjectObject {
  const object = PROJECT.objects[objectId ?? ''];
  if (!object) {
    throw new Error(`project.pbxproj has no object with id ${objectId}`);
  }
  return object;
}

export function listObjectIds(isa: string): string[] {
  return Object.keys(PROJECT.objects).filter(id => getObject(id).isa === isa);
}

export function getTargetId(targetName: TargetName): string | undefined {
  return listObjectIds('PBXNativeTarget').find(
    id => getObject(id).name === targetName,
  );
}

/** Joins the `path` of a file reference or group with those of its ancestors. */
export function resolvePath(objectId: string | undefined): string {
  const parentId = listObjectIds('PBXGroup').find(id =>
    getObject(id).children?.includes(objectId ?? ''),
  );
  return path.join(
    parentId ? resolvePath(parentId) : '',
    getObject(objectId).path ?? '',
  );
}

export function listBuildPhases(targetName: TargetName): ProjectObject[] {
  return getObject(getTargetId(targetName)).buildPhases?.map(getObject) ?? [];
}

export function listPhaseFiles(targetName: TargetName, isa: string): string[] {
  return listBuildPhases(targetName)
    .filter(phase => phase.isa === isa)
    .flatMap(phase => phase.files ?? [])
    .map(buildFileId => resolvePath(getObject(buildFileId).fileRef))
    .sort();
}

function getOwnSettings(
  ownerId: string | undefined,
  configurationName: string,
): ProjectObject['buildSettings'] {
  const { buildConfigurationList } = getObject(ownerId);
  return getObject(buildConfigurationList)
    .buildConfigurations?.map(getObject)
    .find(({ name }) => name === configurationName)?.buildSettings;
}

/** Expands each `$(SETTING)` in `text`, keeping those that Xcode itself defines. */
export function expandSettings(
  text: string,
  targetName: TargetName,
  configurationName: string,
): string {
  const settings = {
    ...getOwnSettings(PROJECT.rootObject, configurationName),
    ...getOwnSettings(getTargetId(targetName), configurationName),
  };
  return text.replace(/\$\((\w+)\)/g, (reference, settingName: string) =>
    settingName in settings
      ? expandSettings(
          String(settings[settingName]),
          targetName,
          configurationName,
        )
      : reference,
  );
}
