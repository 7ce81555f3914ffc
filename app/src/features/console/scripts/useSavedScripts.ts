import { accountValue } from '../../../account/storage';
import { useAccountDispatch, useAccountSelector } from '../../../account/store';
import { useDeviceSelector } from '../../../session/store';
import { refusalToSave, scriptsChanged, storedScripts, withScript, type SavedScript } from './savedScripts';

/** Each change gives the reason if it failed. */
interface SavedScripts {
  scripts: SavedScript[];
  save(script: SavedScript): Promise<string | undefined>;
  remove(name: string): Promise<string | undefined>;
}

export function useSavedScripts(): SavedScripts {
  const dispatch = useAccountDispatch();
  const owner = useDeviceSelector((state) => state.session.owner ?? '');
  const scripts = useAccountSelector((state) => state.savedScripts);

  // This starts from what is stored, which another browser tab may have changed, and waits to see the write succeed.
  async function change(edit: (stored: SavedScript[]) => SavedScript[]): Promise<string | undefined> {
    const stored = accountValue(owner, storedScripts);
    try {
      const edited = edit((await stored.read()) ?? scripts);
      await stored.write(edited);
      dispatch(scriptsChanged(edited));
      return undefined;
    } catch {
      return 'This device could not store the change. Its storage may be full.';
    }
  }

  return {
    scripts,
    save: async (script) => refusalToSave(scripts, script) ?? change((stored) => withScript(stored, script)),
    remove: (name) => change((stored) => stored.filter((script) => script.name !== name)),
  };
}
