import { schedulesApi } from '../../services/api/schedules';
import { useCachedQuery } from '../useCachedQuery';
import { useNewId } from '../useNewId';
import { useSave } from '../useSave';

export const useSchedules = () => useCachedQuery(['schedules'], () => schedulesApi.all());

// A form keeps the values that it starts with, so it must not start from a cached copy.
export const useSchedule = (id) =>
  useCachedQuery(['schedule', id], () => schedulesApi.get(id), { enabled: Boolean(id), persist: false, gcTime: 0 });

/** Writes to one schedule, or with no `id` to a new one. */
export function useScheduleChanges(id) {
  const { save, attempt, saving } = useSave();
  const ownId = useNewId();
  const write = (body) => (id ? schedulesApi.update(id, body) : schedulesApi.create({ ...body, id: ownId }));
  return {
    saving,
    saveSchedule: (body, done) => save(() => write(body), done),
    endSchedule: (done) => attempt(() => schedulesApi.remove(id), done),
  };
}
