import { randomUUID } from 'node:crypto';

// Gives the test file a Firestore project of its own; see context.ts. The emulator scans a collection for each query
// and keeps the listeners of disconnected clients, so on one project each test would slow all later ones.
process.env.TEST_FIRESTORE_PROJECT_ID = `demo-${randomUUID()}`;
