import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 6346, numRuns: 200 });
