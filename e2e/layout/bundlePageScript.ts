import { build } from 'esbuild';

/** Returns a browser script that assigns the exports of `entryPath` to the variable `globalName`. */
export async function bundlePageScript(entryPath: string, globalName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPath],
    bundle: true,
    write: false,
    globalName,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
  });
  return outputFiles.map(file => file.text).join('');
}
