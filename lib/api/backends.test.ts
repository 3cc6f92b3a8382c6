import { inMemoryPersistence } from 'firebase/auth';

import { createBackends } from './backends';

it('reaches Auth, Firestore and the functions over TLS', () => {
  const { citizen } = createBackends({ apiKey: 'key', projectId: 'demo-project' }, inMemoryPersistence);

  expect(citizen.auth.config.apiScheme).toBe('https');
  expect(citizen.firestore.toJSON()).toMatchObject({ settings: { ssl: true } });
  expect(citizen.functionsUrl).toMatch(/^https:/);
});
