import { describe, expect, it } from 'vitest';

import { extractLockfile } from './extractLockfile';

const manifest = { name: 'api', version: '1.0.0', dependencies: { web: '1.0.0' } };

describe('extractLockfile', () => {
  it('keeps transitive, optional and required peer dependencies, and no other package', () => {
    const packages = {
      'node_modules/web': {
        dependencies: { router: '*' },
        optionalDependencies: { binary: '*' },
        peerDependencies: { schema: '*', compiler: '*' },
        peerDependenciesMeta: { compiler: { optional: true } },
      },
      'node_modules/web/node_modules/router': {},
      'node_modules/router': {},
      'node_modules/binary': {},
      'node_modules/schema': {},
      'node_modules/compiler': {},
    };

    const lockfile = extractLockfile({ packages }, 'server', manifest);

    expect(Object.keys(lockfile.packages)).toEqual([
      '',
      'node_modules/web',
      'node_modules/web/node_modules/router',
      'node_modules/binary',
      'node_modules/schema',
    ]);
  });

  it("moves the workspace's own version of a package to the top level", () => {
    const packages = {
      'node_modules/web': { version: '0.1.0' },
      'server/node_modules/web': { version: '1.0.0' },
    };

    const lockfile = extractLockfile({ packages }, 'server', manifest);

    expect(lockfile.packages['node_modules/web']).toEqual({ version: '1.0.0' });
  });

  it('throws when two versions of a package need the same path', () => {
    const packages = {
      'server/node_modules/web': { version: '1.0.0', dependencies: { plugin: '*' } },
      'node_modules/plugin': { dependencies: { web: '0.1.0' } },
      'node_modules/web': { version: '0.1.0' },
    };

    expect(() => extractLockfile({ packages }, 'server', manifest)).toThrow('node_modules/web');
  });
});
