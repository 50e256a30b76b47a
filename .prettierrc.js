module.exports = {
  singleQuote: true,
  trailingComma: 'all',
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
};
