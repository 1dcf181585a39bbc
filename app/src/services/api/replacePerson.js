import { membersApi } from './members';
import { schedulesApi } from './schedules';
import { visitsApi } from './visits';

const distinct = (ids) => [...new Set(ids)];

/**
 * Gives one person's places in teams, schedules and single visits to another. The leaver loses their teams last, so after a
 * failure on the way no visit is left without anybody, and trying again finishes the job.
 */
export async function replacePerson({ leaverId, successorId, deactivate }) {
  const [leaver, successor, schedules] = await Promise.all([
    membersApi.get(leaverId),
    membersApi.get(successorId),
    schedulesApi.all(),
  ]);
  await membersApi.update(successorId, { teamIds: distinct([...successor.teamIds, ...leaver.teamIds]) });
  for (const { id, crewIds } of schedules.filter((schedule) => schedule.crewIds.includes(leaverId))) {
    await schedulesApi.update(id, {
      crewIds: distinct(crewIds.map((each) => (each === leaverId ? successorId : each))),
    });
  }
  await visitsApi.handOver({ absentId: leaverId, standInId: successorId });
  await membersApi.update(leaverId, { teamIds: [], ...(deactivate && { active: false }) });
}
