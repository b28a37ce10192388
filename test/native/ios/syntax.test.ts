import { listFiles, readIosFile, TARGET_NAMES } from './support/iosFiles';
import { listSyntaxErrors, parseSources } from './support/syntaxTree';

/** The one C++ method of a shim, which the Objective-C grammar cannot parse. */
const CPP_METHOD_PATTERN = /^- \(std::shared_ptr.*?^\}/ms;

describe.each([
  ['swift', '.swift'],
  ['objc', '.mm'],
])('%s', (grammar, extension) => {
  const filePaths = listFiles([...TARGET_NAMES, 'Shared'], extension);
  const trees = parseSources(
    grammar,
    filePaths.map(filePath =>
      readIosFile(filePath).replace(CPP_METHOD_PATTERN, ''),
    ),
  );

  test.each(filePaths)('%s parses', filePath => {
    expect(listSyntaxErrors(trees[filePaths.indexOf(filePath)])).toEqual([]);
  });
});
