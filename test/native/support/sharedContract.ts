import path from 'node:path';
import ts from 'typescript';
import { commandSchema, type Command } from '../../../src/domain/command';
import { PROJECT_DIRECTORY } from './projectDirectory';

export { SHORTCUT_SOURCES } from '../../../src/domain/launch';

/** Returns the sorted property names of an exported type, inherited ones included. */
export function getTypeFieldNames(
  relativePath: string,
  typeName: string,
): string[] {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  const program = ts.createProgram([filePath], {
    noLib: true,
    noResolve: true,
    types: [],
  });
  const checker = program.getTypeChecker();
  const sourceFile = program.getSourceFile(filePath);
  const moduleSymbol = sourceFile && checker.getSymbolAtLocation(sourceFile);
  const typeSymbol =
    moduleSymbol && checker.tryGetMemberInModuleExports(typeName, moduleSymbol);
  if (!typeSymbol) {
    throw new Error(`${relativePath} does not export the type ${typeName}`);
  }
  return checker
    .getDeclaredTypeOfSymbol(typeSymbol)
    .getProperties()
    .map(property => property.name)
    .sort();
}

/** The sorted JSON keys of each command type, `type` included. */
export const COMMAND_FIELDS_BY_TYPE = Object.fromEntries(
  commandSchema.options.flatMap(({ entries }) => {
    const types =
      'options' in entries.type ? entries.type.options : [entries.type.literal];
    return types.map(type => [type, Object.keys(entries).sort()]);
  }),
) as Record<Command['type'], string[]>;

export const LAUNCH_RECORD_FIELDS = getTypeFieldNames(
  'src/native/specs/NativeJotbellCommands.ts',
  'LaunchRecord',
);

const SNAPSHOT_SOURCE_PATH = 'src/domain/widgetSnapshot.ts';

/** The sorted JSON keys of each object in the widget snapshot. */
export const SNAPSHOT_FIELDS = {
  snapshot: getTypeFieldNames(SNAPSHOT_SOURCE_PATH, 'WidgetSnapshot'),
  timelineEntry: getTypeFieldNames(SNAPSHOT_SOURCE_PATH, 'WidgetTimelineEntry'),
  item: getTypeFieldNames(SNAPSHOT_SOURCE_PATH, 'WidgetItem'),
};
