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

// "Time_Zone" is "time zone", and "Latitude (WGS 84)" is "latitude". But "Radius (ft)" is not "radius".
const squeezed = (heading) =>
  fold(heading).replace(/\((wgs ?84|deg|degrees|dd|optional|required)\)|[^\p{L}\p{N}]/gu, '');

const COLUMN_NAMES = { lat: 'latitude', lng: 'longitude', radiusM: 'radius', timeZone: 'time zone' };

/** The column's name as the manual gives it. */
export const columnName = (field) => COLUMN_NAMES[field] ?? field;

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
