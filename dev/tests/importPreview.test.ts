import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'import-preview-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runPricePreview(content: string, ...options: string[]) {
  const filePath = path.join(temporaryDirectory, 'prices.csv');
  writeFileSync(filePath, content);
  return spawnSync('npm', ['run', '-s', 'import:preview', '--', 'prices', filePath, ...options], {
    encoding: 'utf8',
  });
}

describe('npm run import:preview', () => {
  it('prints the rows as JSON, with an answer taken from the command line', () => {
    const { stdout } = runPricePreview('Date,Zinc\n02/03/2026,2790', '--dateOrder', 'dayFirst');

    expect(JSON.parse(stdout).rows).toMatchObject([
      { record: { metal: 'zinc', date: '2026-03-02', price: '2790.00' } },
    ]);
  });

  it('exits with status 1 and the cause for a file without rows', () => {
    expect(runPricePreview('')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('no data rows'),
    });
  });
});
