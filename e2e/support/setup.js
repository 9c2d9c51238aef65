const { build } = require('./build');

module.exports = () => process.env.SKIP_BUILD || build();
