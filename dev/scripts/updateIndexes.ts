/** Adds the indexes that the last test run needed to `firestore.indexes.json`. */
import {
  addIndexes,
  findMissingIndexes,
  formatIndex,
  readIndexFile,
  readUsedIndexes,
} from '../indexes/indexCheck';

const indexFile = readIndexFile();
const missingIndexes = findMissingIndexes(readUsedIndexes(), indexFile);
addIndexes(indexFile, missingIndexes);
for (const index of missingIndexes) console.log(`Added ${formatIndex(index)}`);
