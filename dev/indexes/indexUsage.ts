import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST } from '../stack/addresses';
import { getCurrentPorts, RUNTIME_DIRECTORY } from '../stack/environment';

export const INDEX_USAGE_DIRECTORY = path.join(RUNTIME_DIRECTORY, 'index-usage');

/** Saves the emulator's list of the indexes that the queries of `projectId` have needed. */
export async function recordIndexUsage(projectId: string): Promise<void> {
  const projectUrl = `http://${LOOPBACK_HOST}:${getCurrentPorts().firestore}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage of ${projectId} returned HTTP ${response.status}`);
  await mkdir(INDEX_USAGE_DIRECTORY, { recursive: true });
  await writeFile(path.join(INDEX_USAGE_DIRECTORY, `${projectId}.json`), await response.text());
}
