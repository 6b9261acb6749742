import { firestore } from '../../backend/src/services/firebase';
import { runWithoutTriggers } from '../fixtures/triggers';
import { seedCompanies } from '../seed/seedCompanies';

async function main(): Promise<void> {
  const hasData = !(await firestore.collection('tenants').limit(1).get()).empty;
  if (hasData) return;
  console.log('Seeding the demo companies…');
  await runWithoutTriggers(seedCompanies);
}

void main();
