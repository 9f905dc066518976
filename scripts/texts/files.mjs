import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function readJsonFile(filePath) {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`, { cause: error });
  }
}

export function readOptionalJsonFile(filePath) {
  return existsSync(filePath) ? readJsonFile(filePath) : null;
}

export function readProjectJson(relativePath) {
  return readJsonFile(path.join(PROJECT_DIRECTORY, relativePath));
}
