import { fold } from '@proof/domain/text/fold';

// Each column's usual headings, in English and Spanish. When a file has two of them, the earlier here is taken.
const HEADINGS = {
  name: [
    'site name',
    'name',
    'site',
    'location name',
    'property name',
    'property',
    'building',
    'location',
    'nombre del sitio',
    'nombre',
    'sitio',
  ],
  address: [
    'address',
    'site address',
    'full address',
    'street address',
    'service address',
    'address 1',
    'street',
    'direccion',
    'domicilio',
  ],
  client: ['client name', 'client', 'customer name', 'customer', 'account', 'company', 'nombre del cliente', 'cliente'],
  lat: ['latitude', 'lat', 'latitud'],
  lng: ['longitude', 'lng', 'lon', 'long', 'longitud'],
  radiusM: ['radius', 'radius m', 'radius meters', 'radius metres', 'check-in radius', 'radio', 'radio m'],
  notes: ['notes', 'note', 'site notes', 'comments', 'notas'],
  team: ['team', 'teams', 'team name', 'crew', 'equipo', 'cuadrilla'],
  timeZone: ['time zone', 'tz', 'zona horaria'],
};

const squeezed = (heading) => fold(heading).replace(/[^\p{L}\p{N}]/gu, '');

/** The column's name as the manual gives it. */
export const columnName = (field) => ({ name: 'name', client: 'client' })[field] ?? HEADINGS[field][0];

/** Reads a row as a header: `{field: [positions]}`, with more than one position where a heading is repeated. */
export function columnsIn(cells) {
  const headings = cells.map((cell) => squeezed(cell.slice(0, 60)));
  const columns = {};
  for (const [field, known] of Object.entries(HEADINGS)) {
    const found = known.map(squeezed).find((heading) => headings.includes(heading));
    if (found) columns[field] = headings.flatMap((heading, at) => (heading === found ? at : []));
  }
  return columns;
}
