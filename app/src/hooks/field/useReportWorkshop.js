import { useEffect } from 'react';
import { keepLogo } from '../../services/report/cachedLogo';
import { printDraftReports } from '../../services/report/printDraftReports';
import { printToFile } from '../../services/device/printToFile';
import { useOutbox } from '../useOutbox';
import { useSession } from '../useSession';
import { useWorkspace } from '../useWorkspace';

/** Prints the report of each visit that this phone checks out of, and keeps the logo that it needs offline. */
export function useReportWorkshop() {
  const { fieldWork, files } = useWorkspace();
  const { company } = useSession();
  const { online } = useOutbox();

  useEffect(() => {
    // Without the logo the server builds the report, so a failed download costs nothing.
    if (printToFile && online) keepLogo(files, company.logoUrl).catch(() => {});
  }, [files, company.logoUrl, online]);

  useEffect(() => printDraftReports({ fieldWork, files, company }), [fieldWork, files, company]);
}
