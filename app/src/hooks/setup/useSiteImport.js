import { useState } from 'react';
import { sitesApi } from '../../services/api/sites';
import { pickFile } from '../../services/device/pickFile';
import { useRefreshAll } from '../useRefreshAll';

// Phones and spreadsheets give CSV files too many types to filter by them.
const ANY_TYPE = '*/*';

/** A file is previewed as soon as it is chosen. `outcome` is the server's answer, to the preview or the import. */
export function useSiteImport() {
  const refreshAll = useRefreshAll();
  const [state, setState] = useState({});

  async function send(file, dryRun, outcomeSoFar) {
    setState({ file, outcome: outcomeSoFar, busy: true });
    try {
      setState({ file, outcome: await sitesApi.importCsv(file.bytes, { dryRun }), imported: !dryRun });
    } catch (error) {
      setState({ file, outcome: outcomeSoFar, error });
    }
    if (!dryRun) refreshAll();
  }

  return {
    ...state,
    choose: () =>
      pickFile(ANY_TYPE).then(
        (file) => file && send(file, true),
        (error) => setState({ error }),
      ),
    confirm: () => send(state.file, false, state.outcome),
  };
}
