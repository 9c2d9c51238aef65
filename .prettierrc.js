module.exports = {
  bracketSameLine: true,
  singleQuote: true,
  trailingComma: 'es5',
};
