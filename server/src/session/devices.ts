import * as z from 'zod';
import { SealedRecord } from '../store/sealed.ts';
import type { Store } from '../store/store.ts';

/** The list outlives its sessions by years, because a browser sign-in's authorization never expires on Heroku. */
const KEEP_MS = 5 * 365 * 24 * 60 * 60_000;

const Device = z.object({
  /** Where the session's record is in the store. It can delete that record, and cannot open it. */
  sessionId: z.string(),
  name: z.string(),
  lastUsedAt: z.number(),
  authorizationId: z.string().optional(),
});
export type Device = z.infer<typeof Device>;

const StoredList = z.object({
  devices: z.array(Device),
  /** Ids of the authorizations that this backend made, that no session uses, and that Heroku may still have. */
  orphans: z.array(z.string()),
  /**
   * Release 0.1 kept no list, so its sessions join at their next call. Once the account has signed out its other
   * devices, a session that is not on the list is one of those, and may not join.
   */
  refusesUnlisted: z.boolean(),
});
type StoredList = z.infer<typeof StoredList>;

const EMPTY: StoredList = { devices: [], orphans: [], refusesUnlisted: false };

/**
 * One account's signed-in devices, and the authorizations left to revoke. A new sign-in must be able to find it,
 * so it is sealed under the account's id, which colleagues may know. It therefore holds nothing that opens a session.
 */
export class DeviceList {
  readonly #store: Store;
  readonly #record: SealedRecord<StoredList>;

  constructor(store: Store, accountId: string) {
    this.#store = store;
    this.#record = new SealedRecord(store, { name: 'devices', schema: StoredList }, accountId);
  }

  async add(device: Device): Promise<void> {
    await this.#change(({ devices }) => ({ devices: [...devices, device] }));
  }

  /** Stores the time of the device's last use, and says whether the device may go on. */
  async noteUse(device: Device): Promise<boolean> {
    const isThis = ({ sessionId }: Device): boolean => sessionId === device.sessionId;
    const { devices } = await this.#change(({ devices, refusesUnlisted }) => {
      const listed = devices.find(isThis);
      if (!listed && refusesUnlisted) return {};
      const used = { ...(listed ?? device), lastUsedAt: device.lastUsedAt };
      return { devices: [...devices.filter((each) => each !== listed), used] };
    });
    return devices.some(isThis);
  }

  async refuseUnlisted(): Promise<void> {
    await this.#change(() => ({ refusesUnlisted: true }));
  }

  /** Takes the sessions that have expired off the list first. */
  async read(): Promise<Pick<StoredList, 'devices' | 'orphans'>> {
    const list = (await this.#record.get()) ?? EMPTY;
    const sessionIds = list.devices.map(({ sessionId }) => sessionId);
    const records = await Promise.all(sessionIds.map((id) => this.#store.get(id)));
    const ended = sessionIds.filter((_, index) => records[index] === undefined);
    return ended.length === 0 ? list : this.remove(ended);
  }

  /** The authorizations of these sessions become orphans. */
  remove(sessionIds: string[]): Promise<StoredList> {
    const ended = new Set(sessionIds);
    return this.#change(({ devices, orphans }) => ({
      devices: devices.filter(({ sessionId }) => !ended.has(sessionId)),
      // `#change` takes out again those that the remaining devices use.
      orphans: [...orphans, ...devices.flatMap(({ authorizationId }) => authorizationId ?? [])],
    }));
  }

  async addOrphans(ids: string[]): Promise<void> {
    await this.#change(({ orphans }) => ({ orphans: [...orphans, ...ids] }));
  }

  async removeOrphan(id: string): Promise<void> {
    await this.#record.update((list) => ({ ...list, orphans: list.orphans.filter((each) => each !== id) }));
  }

  /** Whatever the change, an authorization that a listed device uses is never an orphan. */
  #change(edit: (list: StoredList) => Partial<StoredList>): Promise<StoredList> {
    return this.#record.upsert((current = EMPTY) => {
      const list = { ...current, ...edit(current) };
      const inUse = new Set(list.devices.map(({ authorizationId }) => authorizationId));
      return { ...list, orphans: [...new Set(list.orphans).difference(inUse)] };
    }, KEEP_MS);
  }
}
