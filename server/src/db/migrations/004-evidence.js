import { belongsTo, key, required, zeroAtFirst } from '../columns.js';

export async function up({ schema }) {
  // One row for each file received. `record` is the photo as it arrived; the visit holds it as it is now.
  await schema
    .createTable('photos')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('visitId', 'text', belongsTo('visits'))
    .addColumn('takenBy', 'text', belongsTo('users'))
    .addColumn('sha256', 'text', required)
    .addColumn('held', 'integer', required)
    .addColumn('hidden', 'integer', zeroAtFirst)
    .addColumn('record', 'text', required)
    .addColumn('receivedAt', 'text', required)
    .execute();
  await schema.createIndex('photosByVisit').on('photos').columns(['visitId', 'takenBy', 'hidden']).execute();
  await schema.createIndex('photosByChecksum').on('photos').columns(['sha256', 'companyId']).execute();

  await schema
    .createTable('photoChanges')
    .addColumn('id', 'text', key)
    .addColumn('photoId', 'text', belongsTo('photos'))
    .addColumn('seq', 'integer', required)
    .addColumn('action', 'text', required)
    .addColumn('caption', 'text')
    .addColumn('reason', 'text')
    .addColumn('applied', 'integer', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('userName', 'text', required)
    .addColumn('at', 'text', required)
    .execute();
  await schema.createIndex('photoChangesByPhoto').on('photoChanges').columns(['photoId', 'seq']).execute();

  // The sending of one visit's report. A resend starts a new round, whose id is the Message-ID.
  await schema
    .createTable('reports')
    .addColumn('visitId', 'text', (column) => key(column).references('visits.id'))
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('roundId', 'text', required)
    .addColumn('stage', 'text', required)
    .addColumn('awaitsDevice', 'integer', required)
    .addColumn('attempts', 'integer', zeroAtFirst)
    .addColumn('dueAt', 'text')
    .addColumn('leaseId', 'text')
    .addColumn('leaseUntil', 'text')
    .execute();
  await schema.createIndex('reportsDue').on('reports').column('dueAt').execute();

  // Every PDF kept. One from a phone has no `issuedAt` until it is found to match the visit.
  await schema
    .createTable('reportFiles')
    .addColumn('id', 'text', key)
    .addColumn('visitId', 'text', belongsTo('visits'))
    .addColumn('companyId', 'text', belongsTo('companies'))
    .addColumn('source', 'text', required)
    .addColumn('storagePath', 'text', required)
    .addColumn('sha256', 'text', required)
    .addColumn('evidenceHash', 'text', required)
    .addColumn('factsHash', 'text')
    .addColumn('receivedAt', 'text', required)
    .addColumn('issuedAt', 'text')
    .execute();
  await schema.createIndex('reportFilesByVisit').on('reportFiles').column('visitId').execute();
  await schema.createIndex('reportFilesByChecksum').on('reportFiles').column('sha256').execute();

  await schema
    .createTable('deliveries')
    .addColumn('id', 'text', key)
    .addColumn('visitId', 'text', belongsTo('visits'))
    .addColumn('roundId', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('recipient', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('attempts', 'integer', zeroAtFirst)
    .addColumn('nextTryAt', 'text')
    .addColumn('sentAt', 'text')
    .addColumn('providerMessageId', 'text')
    .addColumn('error', 'text')
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('deliveriesOneInEachRound', ['visitId', 'roundId', 'recipient'])
    .execute();
}
