const { transformSync } = require('esbuild');

/** Converts ES modules to CommonJS and leaves all other syntax as it is. */
exports.process = (source, sourcefile) =>
  transformSync(source, { sourcefile, format: 'cjs', sourcemap: 'inline' });
