import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes `files`, an object from relative path to content, below `directory`. */
export async function writeFiles(directory, files) {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
