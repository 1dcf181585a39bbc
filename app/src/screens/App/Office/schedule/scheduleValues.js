import { HOUR, localDate, localTime } from '@proof/domain/time/localTime';

/** A new schedule starts at the next full hour, or on the day that the calendar showed. */
export function blankSchedule({ date, offsets, now }) {
  return {
    siteId: null,
    templateId: null,
    crewIds: [],
    teamIds: [],
    startDate: date ?? localDate(now + HOUR, offsets),
    startTime: `${localTime(now + HOUR, offsets).slice(0, 2)}:00`,
    repeat: 'none',
    weekdays: [],
    endDate: null,
    another: false,
  };
}

/** The form remembers the weekdays and the last day while they are hidden, but does not send them. */
export const scheduleBody = ({
  siteId,
  templateId,
  crewIds,
  teamIds,
  startDate,
  startTime,
  repeat,
  weekdays,
  endDate,
  another,
}) => ({
  ...{ siteId, templateId, crewIds, teamIds, startDate, startTime, repeat, another },
  weekdays: repeat === 'weekly' ? weekdays : [],
  endDate: repeat === 'none' ? null : endDate,
});
