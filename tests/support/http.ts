import { DEV_EMAIL_DOMAIN, DEV_PROJECT_ID, EMULATOR_PORTS } from '@/dev/emulators';
import { createOfficialEmail } from '@/domain/accounts/officialId';
import type { Refusal } from '@/domain/refusals';
import { FUNCTIONS_REGION } from '@/domain/region';

import { SHARED_FIRESTORE_PROJECT_ID } from './context';
import { createCitizen, type TestCitizen, type TestOfficial } from './users';

const AUTH_URL = `http://127.0.0.1:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;
const PROJECT_PATH =
  SHARED_FIRESTORE_PROJECT_ID === DEV_PROJECT_ID ? '' : `/callInProject/${SHARED_FIRESTORE_PROJECT_ID}`;
const FUNCTIONS_URL = `http://127.0.0.1:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}${PROJECT_PATH}`;

export interface Session {
  uid: string;
  idToken: string;
}

interface CallableResponse {
  httpStatus: number;
  result?: unknown;
  error?: { status: string; message: string; details?: Refusal };
}

/** Calls a method of the Auth REST API, as the Firebase SDK on a phone does. */
export async function callAuthApi(method: string, body: object): Promise<Session> {
  const response = await postJson(`${AUTH_URL}/accounts:${method}?key=demo-key`, null, {
    ...body,
    returnSecureToken: true,
  });
  if (!response.ok) throw new Error(`accounts:${method} returned ${response.status}: ${await response.text()}`);

  const { localId, idToken } = await response.json();
  return { uid: localId, idToken };
}

export async function signInCitizen(): Promise<TestCitizen & Session> {
  const session = await callAuthApi('signUp', {});
  return { ...createCitizen(session.uid), ...session };
}

export function signInOfficial({
  officialId,
  password,
}: Pick<TestOfficial, 'officialId' | 'password'>): Promise<Session> {
  return callAuthApi('signInWithPassword', { email: createOfficialEmail(officialId, DEV_EMAIL_DOMAIN), password });
}

export function postJson(url: string, session: Session | null, body: object): Promise<Response> {
  const headers = { ...createAuthHeaders(session), 'content-type': 'application/json' };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

export async function callFunction(name: string, session: Session | null, data: unknown): Promise<CallableResponse> {
  const response = await postJson(`${FUNCTIONS_URL}/${name}`, session, { data });
  return { httpStatus: response.status, ...(await response.json()) };
}

export function postMedia(session: Session | null, requestId: string, content: Buffer): Promise<Response> {
  const headers = { ...createAuthHeaders(session), 'content-type': 'image/jpeg' };
  const body = new Uint8Array(content);
  return fetch(`${FUNCTIONS_URL}/uploadMedia?requestId=${requestId}`, { method: 'POST', headers, body });
}

export function fetchMedia(session: Session | null, query: { url: string; size?: string }): Promise<Response> {
  return fetch(`${FUNCTIONS_URL}/getMedia?${new URLSearchParams(query)}`, { headers: createAuthHeaders(session) });
}

function createAuthHeaders(session: Session | null): Record<string, string> {
  return session ? { authorization: `Bearer ${session.idToken}` } : {};
}
