const path = require('node:path');

const { compilerOptions } = require('./tsconfig.base.json');

/** The `paths` of tsconfig.base.json as `{ alias: absoluteDirectory }`, for Babel and Vite. */
module.exports = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([pattern, [target]]) => [
    path.posix.dirname(pattern),
    path.resolve(__dirname, path.posix.dirname(target)),
  ]),
);
