import { initializeApp } from 'firebase-admin/app';

/**
 * Initialises the Admin SDK and returns a description of its target. The project has to be named, because the SDK
 * would otherwise write to whichever project the machine's default credentials belong to.
 */
export function connectToProject(): string {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT || process.env.GCLOUD_PROJECT;
  if (!projectId) throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project.');

  initializeApp({ projectId });
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  return emulatorHost ? `${projectId} (emulator at ${emulatorHost})` : projectId;
}
