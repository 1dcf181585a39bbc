const en = {
  title: 'Proof of service',
  client: 'Client',
  crew: 'Crew',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  duration: 'Time on site',
  verified: 'Location verified',
  unverified: 'Location not verified',
  fromSite: (distance) => `${distance} from the site`,
  noPosition: 'No GPS position',
  checklist: 'Checklist',
  doneCount: (done, all) => `${done} of ${all} done`,
  done: 'Done',
  notDone: 'Not done',
  required: 'Required',
  photos: 'Photos',
  photoCount: (count) => (count === 1 ? '1 photo' : `${count} photos`),
  phases: { before: 'Before', during: 'During', after: 'After' },
  photosMissing: (missing, all) =>
    `${missing} of the ${all} photos taken on this visit ${missing === 1 ? 'was' : 'were'} not received, and ${missing === 1 ? 'is' : 'are'} not shown.`,
  notices: {
    clock_mismatch: 'The clock of a crew phone differed from the server’s, so times may be inexact.',
    mock_location: 'A crew phone reported a simulated position.',
    self_located: 'The position of this site was recorded by the crew on arrival.',
  },
  method: (radius, offset) =>
    `A location is verified when the crew’s GPS position is within ${radius} of the site. Times are local (${offset}).`,
  reference: 'Visit',
  email: {
    subject: (site, date) => `Proof of service: ${site}, ${date}`,
    summary: (company, site, date) => `${company} completed a visit at ${site} on ${date}.`,
    attached: 'The full report is attached as a PDF.',
    address: 'Address',
    portal: 'See this visit online',
  },
};

const es = {
  title: 'Constancia de servicio',
  client: 'Cliente',
  crew: 'Personal',
  checkIn: 'Entrada',
  checkOut: 'Salida',
  duration: 'Tiempo en el sitio',
  verified: 'Ubicación verificada',
  unverified: 'Ubicación no verificada',
  fromSite: (distance) => `A ${distance} del sitio`,
  noPosition: 'Sin posición GPS',
  checklist: 'Lista de tareas',
  doneCount: (done, all) => `${done} de ${all} ${all === 1 ? 'hecha' : 'hechas'}`,
  done: 'Hecha',
  notDone: 'Sin hacer',
  required: 'Obligatoria',
  photos: 'Fotos',
  photoCount: (count) => (count === 1 ? '1 foto' : `${count} fotos`),
  phases: { before: 'Antes', during: 'Durante', after: 'Después' },
  photosMissing: (missing, all) =>
    `${missing} de las ${all} fotos de esta visita ${missing === 1 ? 'no se recibió y no aparece' : 'no se recibieron y no aparecen'} aquí.`,
  notices: {
    clock_mismatch: 'El reloj de un teléfono difería del servidor, por lo que las horas pueden ser inexactas.',
    mock_location: 'Un teléfono del personal indicó una posición simulada.',
    self_located: 'El personal registró la posición de este sitio al llegar.',
  },
  method: (radius, offset) =>
    `La ubicación se verifica cuando la posición GPS del personal está a ${radius} del sitio o menos. Horas locales (${offset}).`,
  reference: 'Visita',
  email: {
    subject: (site, date) => `Constancia de servicio: ${site}, ${date}`,
    summary: (company, site, date) => `${company} completó una visita en ${site} el ${date}.`,
    attached: 'El informe completo va adjunto en PDF.',
    address: 'Dirección',
    portal: 'Ver esta visita en línea',
  },
};

export const reportWords = (language) => (language === 'es' ? es : en);
