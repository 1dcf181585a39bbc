import { useTranslation } from 'react-i18next';
import { visitsApi } from '../../services/api/visits';
import { useConfirm } from '../useConfirm';
import { useSave } from '../useSave';
import { useToast } from '../useToast';

/** What a manager does to visits. `changeMany` and `reopen` reject, for a form; the rest show their own errors. */
export function useVisitChanges() {
  const { t } = useTranslation();
  const { save, attempt, saving } = useSave();
  const { showDone, showError } = useToast();
  const confirm = useConfirm();

  async function change(request) {
    const { items, skipped } = await visitsApi.changeMany(request);
    const done = t(`office.change.${request.action}.done`, { count: items.length });
    if (skipped.length > 0) showError(`${done} ${t('office.change.skipped', { count: skipped.length })}`);
    else showDone(done);
  }

  const ask = (key, { count, ...dialog } = {}) =>
    confirm({
      title: t(`${key}.question`, { count }),
      message: t(`${key}.consequence`, { count }),
      confirmLabel: t(`${key}.confirm`),
      ...dialog,
    });

  return {
    saving,
    changeMany: (request) => save(() => change(request)),
    reopen: (id, crew) => save(() => visitsApi.reopen(id, crew), t('office.change.reopen.done')),
    cancel: async (ids) =>
      (await ask('office.change.cancel', {
        danger: true,
        count: ids.length,
        cancelLabel: t('office.change.cancel.keep'),
      })) && attempt(() => change({ action: 'cancel', ids })),
    release: async (id) =>
      (await ask('office.held.release')) && attempt(() => visitsApi.release(id), t('office.held.release.done')),
    dismiss: async (id) =>
      (await ask('office.held.dismiss', { danger: true })) &&
      attempt(() => visitsApi.dismiss(id), t('office.held.dismiss.done')),
  };
}
