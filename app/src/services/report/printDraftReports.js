import { printReport } from './printReport';

/**
 * Works through the draft reports that check-outs leave in the outbox, until the returned function is called.
 * A report that cannot be printed here is dropped, and the server builds it instead.
 */
export function printDraftReports({ fieldWork, files, company }) {
  const started = new Set();

  async function print({ id, visitId, folder, payload }) {
    // A print that killed the app for lack of memory would do so again at every start.
    if (payload.tried) return fieldWork.dropReport(id);
    await fieldWork.amendDraft(id, { tried: true });
    const path = `${folder}/report.pdf`;
    const visit = fieldWork.visit(visitId);
    const evidenceHash = await printReport({ visit, company, files, path }).catch(() => null);
    return evidenceHash ? fieldWork.finishReport(id, { path, evidenceHash }) : fieldWork.dropReport(id);
  }

  function look() {
    const stillStamping = new Set(fieldWork.drafts('photo').map(({ visitId }) => visitId));
    for (const { id, visitId } of fieldWork.drafts('report')) {
      if (started.has(id) || stillStamping.has(visitId)) continue;
      started.add(id);
      // If storage refused the outcome, the draft is still there at the next start.
      fieldWork.withDraft(id, print).catch(() => {});
    }
  }

  look();
  return fieldWork.subscribe(look);
}
