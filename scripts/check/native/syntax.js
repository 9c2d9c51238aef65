// Syntax only: no types are checked and no API use.
const path = require('node:path');
const { filesIn, read, requireTool, run } = require('./project');

const checkKotlin = () => {
  const settings = path.join(__dirname, 'ktlint.editorconfig');
  run('ktlint', [`--editorconfig=${settings}`, ...filesIn('android', /\.kt$/)]);
  return [];
};

const checkSwift = () => {
  const Parser = requireTool('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(requireTool('tree-sitter-swift'));
  return filesIn('ios', /\.swift$/)
    .filter((file) => parser.parse(read(file)).rootNode.hasError)
    .map((file) => `${file} does not parse`);
};

const checkXml = () => {
  run('xmllint', [
    '--noout',
    '--nonet',
    ...filesIn('android', /\.xml$/),
    ...filesIn('ios', /\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/),
  ]);
  return [];
};

module.exports = { checkKotlin, checkSwift, checkXml };
