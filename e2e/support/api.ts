import { randomInt, randomUUID } from 'node:crypto';

import createClient from 'openapi-fetch';

import type { components, paths } from '../../src/api/schema';
import type { ProfileInput } from '../../src/api/types';
import type { Position } from '../../src/services/types';
import { API_URL } from './environment';

type Schemas = components['schemas'];

const KM_PER_DEGREE = (6371 * Math.PI) / 180;
const DAY_MS = 86_400_000;

/** A typed client whose calls throw on any error response. */
export function createApiClient(token?: string, baseUrl = API_URL) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient<paths>({ baseUrl, headers });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok)
        throw new Error(`${request.method} ${request.url}: ${await response.text()}`);
    },
  });
  return client;
}

export const partner = createApiClient('dev-partner-key');
export const moderator = createApiClient('dev-moderator-key');

/** Ten digits that no other test uses. */
export function generatePhone(): string {
  return `7${randomInt(100_000_000, 999_999_999)}`;
}

export function getIndiaDate(daysFromToday = 0): string {
  const date = new Date(Date.now() + daysFromToday * DAY_MS);
  return date.toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
}

export function moveNorth(position: Position, distanceKm: number): Position {
  return { lat: position.lat + distanceKm / KM_PER_DEGREE, lng: position.lng };
}

export async function getSmsCode(phone: string): Promise<string> {
  const response = await fetch(`${API_URL}/dev/sms?phone=${phone}`);
  return (await response.json()).code;
}

/** Verifies a phone number without saving a profile. */
export async function signInByApi(phone = generatePhone()) {
  const anonymous = createApiClient();
  await anonymous.POST('/auth/otp/request', { body: { phone } });
  const code = await getSmsCode(phone);
  const { data } = await anonymous.POST('/auth/otp/verify', { body: { phone, code } });
  return { ...data!, phone, api: createApiClient(data!.token) };
}

export type TestWorker = Awaited<ReturnType<typeof signInByApi>>;

export async function createWorker(profile: Position & Partial<ProfileInput>): Promise<TestWorker> {
  const worker = await signInByApi();
  await worker.api.POST('/profile', {
    body: {
      name: 'Sample Worker',
      trade: 'mason',
      experienceYears: 8,
      expectedWage: 850,
      locality: 'Laxmi Nagar',
      ...profile,
    },
  });
  return { ...worker, hasProfile: true };
}

export async function createEmployer(input: Partial<Schemas['EmployerInput']> = {}) {
  const body = { phone: generatePhone(), name: 'Sample Builders', verified: true, ...input };
  const { data } = await partner.POST('/partner/employers', { body });
  return data!;
}

export async function createJob(input: Position & Partial<Schemas['JobInput']>) {
  const { data } = await partner.POST('/partner/jobs', {
    params: { header: { 'Idempotency-Key': randomUUID() } },
    body: {
      title: 'Boundary wall brickwork',
      trade: 'mason',
      description: 'Build a 40 ft wall. Bring your own trowel. Paid every evening.',
      dailyWage: 950,
      locality: 'Shakarpur',
      startDate: getIndiaDate(1),
      durationDays: 6,
      siteAddress: 'Plot 14, Gali 3, Shakarpur',
      reportingTime: '08:00',
      contactPhone: '9000000002',
      ...input,
      employerId: input.employerId ?? (await createEmployer()).id,
    },
  });
  return data!;
}

export async function applyToJob(worker: TestWorker, jobId: string) {
  const { data } = await worker.api.POST('/jobs/{id}/apply', { params: { path: { id: jobId } } });
  return data!;
}

export async function setApplicationStatus(
  id: string,
  status: Schemas['ApplicationUpdate']['status'],
) {
  await partner.PATCH('/partner/applications/{id}', { params: { path: { id } }, body: { status } });
}

export async function inviteWorker(worker: TestWorker, jobId: string) {
  const { data } = await partner.POST('/partner/jobs/{id}/invitations', {
    params: { path: { id: jobId } },
    body: { workerId: worker.userId },
  });
  return data!;
}
