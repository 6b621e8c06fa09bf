import { posix } from 'node:path';

interface LockEntry {
  name?: string;
  version?: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

export interface Lockfile extends Pick<LockEntry, 'name' | 'version'> {
  /** Entries by installation path. The root's path is empty. */
  packages: Record<string, LockEntry>;
}

function listDependencyNames(entry: LockEntry): string[] {
  const requiredPeerNames = Object.keys(entry.peerDependencies ?? {}).filter(
    name => !entry.peerDependenciesMeta?.[name]?.optional,
  );
  return [
    ...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }),
    ...requiredPeerNames,
  ];
}

/** Returns the path at which Node finds the package `name` from `directory`. */
function resolvePackagePath(lockfile: Lockfile, directory: string, name: string): string {
  const packagePath = posix.join(directory, 'node_modules', name);
  if (packagePath in lockfile.packages || directory === '.') return packagePath;
  return resolvePackagePath(lockfile, posix.dirname(directory), name);
}

/**
 * Returns a lockfile for `manifest` as a project of its own, with the versions that the workspace
 * at `workspacePath` has in `lockfile`.
 */
export function extractLockfile(
  lockfile: Lockfile,
  workspacePath: string,
  { name, version, dependencies }: LockEntry,
): Lockfile {
  const rootEntry = { name, version, dependencies };
  const packages: Lockfile['packages'] = { '': rootEntry };

  function addDependencies(dependentPath: string, dependent: LockEntry): void {
    for (const dependencyName of listDependencyNames(dependent)) {
      const sourcePath = resolvePackagePath(lockfile, dependentPath, dependencyName);
      const targetPath = sourcePath.slice(sourcePath.indexOf('node_modules/'));
      const entry = lockfile.packages[sourcePath];
      if (!entry || packages[targetPath] === entry) continue;
      if (targetPath in packages)
        throw new Error(
          `Versions ${packages[targetPath]?.version} and ${entry.version} both resolve to ${targetPath}`,
        );
      packages[targetPath] = entry;
      addDependencies(sourcePath, entry);
    }
  }

  addDependencies(workspacePath, rootEntry);
  return { ...lockfile, name, version, packages };
}
