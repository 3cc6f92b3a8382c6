import type { TestOfficial } from '@/tests/support/users';

import { createOfficialPhone, type TestPhone } from './testPhone';

export async function launchAsOfficial(official: TestOfficial, initialUrl?: string): Promise<TestPhone> {
  const phone = await createOfficialPhone(official);
  await phone.launchApp(initialUrl);
  return phone;
}
