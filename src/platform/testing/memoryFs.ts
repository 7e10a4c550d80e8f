/** A stand-in for @dr.pogodin/react-native-fs that rejects wherever either platform does. */

export const CachesDirectoryPath = '/app/caches';
export const TemporaryDirectoryPath = '/app/tmp/';

export const textByPath = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  textByPath.clear();
  directories.clear();
}

function findPathsAt(path: string): string[] {
  return [...textByPath.keys(), ...directories].filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );
}

export async function exists(path: string): Promise<boolean> {
  return findPathsAt(path).length > 0;
}

async function assertExists(path: string): Promise<void> {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function mkdir(path: string): Promise<void> {
  directories.add(path);
}

export async function unlink(path: string): Promise<void> {
  await assertExists(path);
  for (const deletedPath of findPathsAt(path)) {
    textByPath.delete(deletedPath);
    directories.delete(deletedPath);
  }
}

export async function writeFile(path: string, text: string): Promise<void> {
  await assertExists(path.slice(0, path.lastIndexOf('/')));
  if (textByPath.has(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
  textByPath.set(path, text);
}

export async function readFile(path: string): Promise<string> {
  await assertExists(path);
  return textByPath.get(path) ?? '';
}

export async function moveFile(from: string, to: string): Promise<void> {
  await writeFile(to, await readFile(from));
  textByPath.delete(from);
}

export async function stat(path: string): Promise<{ size: number }> {
  return { size: (await readFile(path)).length };
}

export async function readDir(
  directory: string,
): Promise<{ name: string; path: string }[]> {
  return [...textByPath.keys()]
    .filter(path => path.startsWith(directory))
    .map(path => ({ name: path.slice(directory.length), path }));
}
