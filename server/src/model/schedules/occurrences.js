// Keeps a schedule's visits in step with it.
import { randomUUID } from 'node:crypto';
import { datesOf, fallsOn, horizon } from '@proof/domain/schedule/recurrence';
import { addDaysToDate } from '@proof/domain/time/localTime';
import { instantOf } from '@proof/domain/time/zones';
import { isOverdue } from '@proof/domain/visit/state';
import { oneOf } from '../../db/conditions.js';
import { cancelled, planOf } from '../visits/changePlan.js';
import { withPlan, zoneOf } from '../visits/copySetup.js';
import { eachVisit } from '../visits/findRows.js';
import { draftVisit, insertVisits, saveIfChanged, withInternal } from '../visits/store.js';

/** Takes a visit back. It is kept out of sight, because an offline phone may yet bring work for it. */
const withdrawn = (visit, now) =>
  withInternal(cancelled(visit, now), { withdrawn: visit.heldCount === 0, occurrence: null });

async function* futureVisits(trx, schedule, now) {
  for await (const visit of eachVisit(trx, schedule.companyId, { scheduleId: schedule.id, state: 'scheduled' })) {
    if (visit.scheduledAt > now.toISOString()) yield visit;
  }
}

async function takenDates(trx, schedule, dates) {
  const rows = await trx
    .selectFrom('visits')
    .select('occurrence')
    .where('occurrence', 'is not', null)
    .where(
      oneOf(
        'occurrence',
        dates.map((date) => `${schedule.id} ${date}`),
      ),
    )
    .execute();
  return rows.map(({ occurrence }) => occurrence.split(' ')[1]);
}

/** Creates the visits that the 60 days lack. A date keeps its visit even when that was moved or cancelled. */
export async function fillSchedule(deps, trx, seq, setup, schedule) {
  const now = deps.clock.now();
  const timeZone = await zoneOf(setup, await setup.site(schedule.siteId));
  const days = horizon(now, timeZone);
  const dates = datesOf(schedule, days);
  const taken = await takenDates(trx, schedule, dates);

  const drafts = [];
  for (const date of dates.filter((each) => !taken.includes(each))) {
    const scheduledAt = instantOf(date, schedule.startTime, timeZone);
    if (isOverdue(scheduledAt, now)) continue;
    const blank = draftVisit(
      { id: randomUUID(), companyId: schedule.companyId, createdBy: schedule.createdBy, now },
      seq,
    );
    const occurrence = withInternal({ ...blank, scheduleId: schedule.id }, { occurrence: date });
    drafts.push(await withPlan(setup, occurrence, { ...schedule, scheduledAt }));
  }
  await insertVisits(deps, trx, seq, drafts);

  const lastDate = schedule.repeat === 'none' ? schedule.startDate : schedule.endDate;
  const topUpAt = lastDate && lastDate <= days.to ? null : instantOf(addDaysToDate(days.from, 1), '00:00', timeZone);
  await trx.updateTable('schedules').set({ topUpAt }).where('id', '=', schedule.id).execute();
}

function planFor(visit, schedule, timeZone, now) {
  const { pinned = {}, occurrence } = visit.internal;
  const own = planOf(visit);
  const scheduledAt = instantOf(occurrence, schedule.startTime, timeZone);
  const { crewIds, teamIds } = pinned.crew ? own : schedule;
  return {
    siteId: (pinned.siteId ? own : schedule).siteId,
    templateId: (pinned.templateId ? own : schedule).templateId,
    // An edit never turns today's visit into a missed one.
    scheduledAt: pinned.scheduledAt || isOverdue(scheduledAt, now) ? own.scheduledAt : scheduledAt,
    crewIds,
    teamIds,
  };
}

/** Carries a schedule's new terms to its future, unstarted visits, around what a manager set on any of them. */
export async function applySchedule(deps, trx, seq, setup, schedule) {
  const now = deps.clock.now();
  const timeZone = await zoneOf(setup, await setup.site(schedule.siteId));
  const visits = [];
  // Read first: a new start time would move a visit ahead of the reading.
  for await (const visit of futureVisits(trx, schedule, now)) visits.push(visit);
  for (const visit of visits) {
    const { occurrence, pinned } = visit.internal;
    const movedWithinTerm = pinned?.scheduledAt && visit.date <= (schedule.endDate ?? visit.date);
    const changed =
      fallsOn(schedule, occurrence) || movedWithinTerm
        ? await withPlan(setup, visit, planFor(visit, schedule, timeZone, now))
        : withdrawn(visit, now);
    await saveIfChanged(deps, trx, seq, visit, changed);
  }
  await fillSchedule(deps, trx, seq, setup, schedule);
}

export async function withdrawFutureVisits(deps, trx, seq, schedule) {
  const now = deps.clock.now();
  for await (const visit of futureVisits(trx, schedule, now)) {
    await saveIfChanged(deps, trx, seq, visit, withdrawn(visit, now));
  }
}
