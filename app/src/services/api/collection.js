import { http } from './http';

const LARGEST_PAGE = 500;

/** The calls that every REST collection of the server answers. */
export function collection(path) {
  const page = async (params) => (await http.get(path, { params })).data;
  return {
    page,
    async all(params) {
      const records = [];
      let cursor;
      do {
        const { items, next } = await page({ ...params, limit: LARGEST_PAGE, cursor });
        records.push(...items);
        cursor = next;
      } while (cursor);
      return records;
    },
    get: async (id) => (await http.get(`${path}/${encodeURIComponent(id)}`)).data,
    create: async (body) => (await http.post(path, body)).data,
    update: async (id, body) => (await http.patch(`${path}/${id}`, body)).data,
    remove: async (id) => (await http.delete(`${path}/${id}`)).data,
  };
}
