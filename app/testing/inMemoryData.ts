import type { AppDetail, DynoSize, Release } from '@heroku-management/contract';
import { ApiError, type Failure, type FailureKind } from '../src/services/api/failure';
import type { Answer, Input, RouteName } from '../src/services/api/PlatformApi';

const moment = '2026-03-14T03:00:00Z';
const uuid = (serial: number): string => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const account = {
  email: 'oncall@example.com',
  password: 'correct horse',
  code: '123456',
  apiKey: 'in-memory-key',
};

export const sizes: DynoSize[] = [
  { name: 'Basic', memoryGb: 0.5, dollarsAMonth: 7 },
  { name: 'Standard-1X', memoryGb: 0.5, dollarsAMonth: 25 },
  { name: 'Standard-2X', memoryGb: 1, dollarsAMonth: 50 },
];

export interface AppRecord extends Omit<AppDetail, 'currentRelease' | 'recentReleases'> {
  releases: Release[];
  config: Record<string, string>;
  stage?: string;
  viewOnly?: boolean;
}

/** How a part of the in-memory backend answers its routes. `app` is there for a route whose path names one. */
export type Handlers = {
  [Name in RouteName]?: (input: Input<Name>, call: { token: string; app: AppRecord }) => Answer<Name>;
};

export function refuse(kind: FailureKind, message: string, more?: Partial<Failure>): never {
  throw new ApiError({ kind, message, ...more });
}

export function makeRelease(appId: string, version: number, description: string, current: boolean): Release {
  return {
    id: uuid(1000 + version),
    appId,
    version,
    description,
    current,
    userEmail: account.email,
    status: 'succeeded',
    eligibleForRollback: true,
    createdAt: moment,
  };
}

export function makeApp(name: string, serial: number): AppRecord {
  const id = uuid(serial);
  const command = 'bundle exec puma';
  return {
    id,
    name,
    region: 'eu',
    stack: 'heroku-24',
    webUrl: `https://${name}.example.com/`,
    maintenance: false,
    releasedAt: moment,
    updatedAt: moment,
    formation: [
      { id: uuid(100), appId: id, type: 'web', quantity: 1, size: 'Standard-1X', command, updatedAt: moment },
    ],
    dynos: [
      {
        id: uuid(200),
        appId: id,
        name: 'web.1',
        type: 'web',
        state: 'up',
        command,
        createdAt: moment,
        updatedAt: moment,
      },
    ],
    config: { RAILS_ENV: 'production' },
    releases: [10, 9, 8].map((version) =>
      makeRelease(id, version, `Deploy 1a2b3c${version}`, version === 10),
    ),
  };
}
