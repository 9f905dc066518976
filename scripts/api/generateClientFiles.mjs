import fs from 'node:fs';
import path from 'node:path';

import { createClient } from '@hey-api/openapi-ts';
import prettier from 'prettier';
import ts from 'typescript';

import { readFiles } from './fileMaps.mjs';

const PLUGINS = [
  '@hey-api/client-axios',
  '@hey-api/typescript',
  { name: 'zod', dates: { offset: true } },
  { name: '@hey-api/sdk', validator: { response: 'zod' } },
];

const COMPILER_OPTIONS = {
  declaration: true,
  module: ts.ModuleKind.ESNext,
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  newLine: ts.NewLineKind.LineFeed,
  noCheck: true,
  strict: true,
  target: ts.ScriptTarget.ES2022,
  types: [],
};

/** Editors infer the zod schemas' types from the JavaScript; the declarations would only repeat it. */
const OMITTED_PATH = 'zod.gen.d.ts';

function isEmptyModule(content) {
  return content.replace(/^\/\/.*$/gm, '').trim() === 'export {};';
}

/** Returns the JavaScript and declaration files for the TypeScript in `sourceDirectory`. */
function transpileDirectory(sourceDirectory) {
  const sourcePaths = [...readFiles(sourceDirectory).keys()].sort();
  const program = ts.createProgram(
    sourcePaths.map((sourcePath) => path.join(sourceDirectory, sourcePath)),
    COMPILER_OPTIONS,
  );
  const files = new Map();
  const { diagnostics } = program.emit(undefined, (outputPath, content) => {
    const filePath = path.relative(sourceDirectory, outputPath);
    if (filePath !== OMITTED_PATH && !isEmptyModule(content)) files.set(filePath, content);
  });
  if (diagnostics.length > 0) {
    throw new Error(ts.formatDiagnostics(diagnostics, ts.createCompilerHost(COMPILER_OPTIONS)));
  }
  return files;
}

async function formatFiles(files, rootDirectory) {
  const config = await prettier.resolveConfig(path.join(rootDirectory, 'package.json'));
  const formattedFiles = new Map();
  for (const [filepath, content] of files) {
    formattedFiles.set(filepath, await prettier.format(content, { ...config, filepath }));
  }
  return formattedFiles;
}

/** Returns the client for `openApiDocument` as a file map of JavaScript and type declarations. */
export async function generateClientFiles(openApiDocument, rootDirectory) {
  // The TypeScript is written inside the repository so that its imports resolve to node_modules.
  const cacheDirectory = path.join(rootDirectory, '.cache');
  fs.mkdirSync(cacheDirectory, { recursive: true });
  const sourceDirectory = fs.mkdtempSync(path.join(cacheDirectory, 'api-'));
  try {
    await createClient({
      input: openApiDocument,
      logs: { file: false, level: 'silent' },
      output: { path: sourceDirectory, tsConfigPath: null },
      plugins: PLUGINS,
    });
    return await formatFiles(transpileDirectory(sourceDirectory), rootDirectory);
  } finally {
    fs.rmSync(sourceDirectory, { recursive: true, force: true });
  }
}
