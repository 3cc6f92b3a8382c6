import * as logger from 'firebase-functions/logger';

import type { OfficialUser } from '@/domain/accounts/user';
import type { GpPath } from '@/domain/areas/area';
import { DEFAULT_LANGUAGE, type LocalizedText } from '@/domain/language';
import type { NotificationData } from '@/domain/notification';

import { AREA_FIELD_BY_ROLE, readActiveOfficers } from '../accounts/readActiveOfficers';
import { getCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

// These functions run after a commit and never throw: the change stands when a delivery fails.

export interface Message {
  title: LocalizedText;
  body: LocalizedText;
  data: NotificationData;
}

type Recipient = Pick<OfficialUser, 'id' | 'language' | 'pushEnabled'>;

export async function notifyUser(context: ServerContext, userId: string, message: Message): Promise<void> {
  try {
    const user = (await getCollection(context, 'users').doc(userId).get()).data();
    // A citizen has no user document until registerCitizen arrives.
    await sendMessage(context, user ?? { id: userId, language: DEFAULT_LANGUAGE, pushEnabled: true }, message);
  } catch (error) {
    logFailure(`userId "${userId}"`, message, error);
  }
}

/** Notifies each active officer of `role` whose area contains `path`. */
export async function notifyOfficers(
  context: ServerContext,
  role: keyof typeof AREA_FIELD_BY_ROLE,
  path: GpPath,
  message: Message,
): Promise<void> {
  const areaField = AREA_FIELD_BY_ROLE[role];

  try {
    const officers = await readActiveOfficers(context, role, path[areaField]);
    await notifyRecipients(context, officers, () => message);
  } catch (error) {
    logFailure(`role "${role}" of "${path[areaField]}"`, message, error);
  }
}

/** Notifies `recipients` concurrently and resolves to the number of failed deliveries. */
export async function notifyRecipients<TRecipient extends Recipient>(
  context: ServerContext,
  recipients: TRecipient[],
  getMessage: (recipient: TRecipient) => Message,
): Promise<number> {
  const failures: { message: Message; error: unknown }[] = [];
  await Promise.all(
    recipients.map((recipient) => {
      const message = getMessage(recipient);
      return sendMessage(context, recipient, message).catch((error) => failures.push({ message, error }));
    }),
  );

  const [failure] = failures;
  if (failure) logFailure(`${failures.length} of ${recipients.length} recipients`, failure.message, failure.error);
  return failures.length;
}

async function sendMessage(
  context: ServerContext,
  { id, language, pushEnabled }: Recipient,
  { title, body, data }: Message,
): Promise<void> {
  if (pushEnabled) await context.pushSender.send(id, title[language], body[language], data);
}

function logFailure(recipientDescription: string, message: Message, error: unknown): void {
  logger.error(`Notification "${message.data.kind}" to ${recipientDescription} failed`, error);
}
