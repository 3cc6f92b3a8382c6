import { callAuthApi } from './http';

/** Does what the page behind a password link does. `text` is the link or a message that contains it. */
export async function setPassword(text: string, newPassword: string): Promise<void> {
  await callAuthApi('resetPassword', { oobCode: text.match(/oobCode=([\w-]+)/)[1], newPassword });
}
