const SHEET = `Site;Address;Customer;Lat;Lon;Team
Café Sol;1 Calle Mayor;Ñandú Holdings;40,41;-3,70;Weekends
Depot;2 Calle Mayor;Ñandú Holdings;140;3;
Yard;3 Calle Mayor;;40;3;
`;
const fileOf = (name, mimeType, content) => ({ name, mimeType, buffer: Buffer.from(content) });

/**
 * What each person can be shown, by a name for its screenshot. An entry is an address under /app, or a list:
 * an address, then steps. A step is the translation key of a control to press, `{key, text}` to type, or
 * `{key, file, shows}` to choose a file.
 */
export function screensOf({
  site,
  client,
  template,
  team,
  schedule,
  people,
  reportPdf,
  visits: { done, running, upcoming, held, missed, waiting, distant },
}) {
  const verify = (content, shows) => [
    'verify',
    { key: 'photos.verify.choose', file: fileOf('report.pdf', 'application/pdf', content), shows },
  ];
  const everyone = {
    history: 'history',
    visit: `visits/${done.id}`,
    photo: `visits/${done.id}/photos/${done.photos[0].id}`,
    account: 'account',
  };
  const staff = {
    ...everyone,
    today: 'today',
    arrival: `work/${upcoming.id}`,
    quick: 'quick',
    quickVisit: `quick/sites/${site.id}`,
    newSite: 'quick/new-site',
    outbox: 'outbox',
  };
  const manager = {
    ...staff,
    dashboard: 'dashboard',
    attention: 'attention',
    schedule: 'schedule',
    repeats: 'schedule?view=repeats',
    scheduleEditor: `schedule/edit/${schedule.id}`,
    visitUpcoming: `visits/${upcoming.id}`,
    visitHeld: `visits/${held.id}`,
    sites: 'sites',
    siteEditor: `sites/edit/${site.id}`,
    crew: 'crew',
    teams: 'teams',
  };
  return {
    visitor: {
      signIn: '',
      signInErrors: ['', 'auth.email.send'],
      verify: 'verify',
      verified: verify(reportPdf, 'photos.verify.match.report'),
      unverified: verify('Edited', 'photos.verify.unknown'),
    },
    newcomer: {
      join: '',
      joinErrors: ['', 'auth.join.create.submit'],
      deleteAccount: ['', 'setup.account.delete'],
    },
    invited: { join: '' },
    leaver: { deactivated: '' },
    client: { ...everyone, portal: 'portal', portalSite: `portal/sites/${site.id}` },
    crew: {
      ...staff,
      photos: `work/${running.id}/photos`,
      checklist: `work/${running.id}/checklist`,
      camera: `visits/${running.id}/camera/after`,
      checkedOut: `work/${done.id}`,
      missed: `work/${missed.id}`,
      briefing: [`work/${running.id}/photos`, 'field.briefing.open'],
      unfinished: [`work/${running.id}/photos`, 'field.unfinished.open', 'field.unfinished.action'],
      note: [`work/${running.id}/checklist`, 'field.checklist.noteFor'],
      discardPhoto: [`visits/${running.id}/photos/${running.photos[0].id}`, 'photos.discard.action'],
    },
    manager,
    owner: {
      ...manager,
      siteImport: 'sites/import',
      member: `crew/${people.crew.id}`,
      team: `teams/edit/${team.id}`,
      clients: 'clients',
      client: `clients/edit/${client.id}`,
      checklists: 'checklists',
      checklist: `checklists/edit/${template.id}`,
      company: 'company',
      day: 'schedule?view=day',
      visitMissed: `visits/${missed.id}`,
      checkIn: [`work/${upcoming.id}`, 'field.checkIn.action'],
      early: [`work/${distant.id}`, 'field.checkIn.action'],
      select: ['schedule', 'office.select.start', 'office.select.day'],
      dates: ['history', 'office.period.title'],
      siteFilter: ['history', 'office.fields.site'],
      newSchedule: ['schedule/edit', 'office.schedule.repeats.weekly', 'common.save'],
      people: ['schedule/edit', 'office.fields.people'],
      reassign: [`visits/${upcoming.id}`, 'office.change.reassign.action'],
      standIn: [`visits/${upcoming.id}`, 'office.change.standIn.action'],
      move: [`visits/${upcoming.id}`, 'office.change.move.action'],
      reopen: [`visits/${missed.id}`, 'office.change.reopen.action'],
      release: [`visits/${held.id}`, 'office.held.release.action'],
      caption: [everyone.photo, 'photos.facts.caption'],
      hidePhoto: [everyone.photo, 'photos.hide.action'],
      siteErrors: ['sites/edit', 'common.save'],
      newClient: ['sites/edit', 'setup.clients.new'],
      invite: ['crew', 'setup.crew.add'],
      inviteContact: [`clients/edit/${client.id}`, 'setup.clients.inviteContact'],
      replace: ['teams', 'setup.replace.title'],
      colour: ['company', 'setup.company.pickColour'],
      timeZone: ['company', 'setup.timeZone'],
      deleteAccount: ['account', 'setup.account.delete'],
      importPreview: [
        'sites/import',
        { key: 'setup.import.choose', file: fileOf('sites.csv', 'text/csv', SHEET), shows: 'setup.import.preview' },
      ],
      cancel: [`visits/${upcoming.id}`, 'office.change.cancel.action_one'],
      dismiss: [`visits/${held.id}`, 'office.held.dismiss.action'],
      resend: [everyone.visit, 'office.report.resend.action'],
      sendWithGap: [`visits/${waiting.id}`, 'office.report.withGap.action'],
      endSchedule: [manager.scheduleEditor, 'office.schedule.end.action'],
      deleteSite: [manager.siteEditor, 'setup.sites.delete'],
      deleteClient: [`clients/edit/${client.id}`, 'setup.clients.delete'],
      deleteTeam: [`teams/edit/${team.id}`, 'setup.teams.delete'],
      deleteChecklist: [`checklists/edit/${template.id}`, 'setup.templates.delete'],
      deactivate: [`crew/${people.crew.id}`, 'setup.crew.deactivate'],
      revoke: ['crew', 'setup.invites.revoke'],
      discardChanges: [manager.siteEditor, { key: 'setup.sites.name', text: 'Renamed' }, 'common.back'],
    },
  };
}
