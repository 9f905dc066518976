/** A file map is a Map from a path relative to some directory to the file's text. */
import fs from 'node:fs';
import path from 'node:path';

export function readFiles(directory) {
  if (!fs.existsSync(directory)) return new Map();
  const filePaths = fs
    .readdirSync(directory, { recursive: true })
    .filter((filePath) => fs.statSync(path.join(directory, filePath)).isFile());
  return new Map(
    filePaths.map((filePath) => [
      filePath,
      fs.readFileSync(path.join(directory, filePath), 'utf8'),
    ]),
  );
}

/** Replaces the whole content of `directory` with `files`. */
export function writeFiles(directory, files) {
  fs.rmSync(directory, { recursive: true, force: true });
  for (const [filePath, content] of files) {
    fs.mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    fs.writeFileSync(path.join(directory, filePath), content);
  }
}

/** Lists the paths that were added, removed or edited. */
export function listChangedPaths(previousFiles, currentFiles) {
  const filePaths = new Set([...previousFiles.keys(), ...currentFiles.keys()]);
  return [...filePaths]
    .filter((filePath) => previousFiles.get(filePath) !== currentFiles.get(filePath))
    .sort();
}
