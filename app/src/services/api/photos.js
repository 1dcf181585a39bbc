import { http } from './http';

export const photosApi = {
  /** `{caption}`, or `{hidden, reason}` */
  update: async (id, change) => (await http.patch(`/photos/${id}`, change)).data,
  /** The uploaded bytes, unchanged. */
  file: async (id) =>
    new Uint8Array((await http.get(`/photos/${id}/file`, { responseType: 'arraybuffer', timeout: 0 })).data),
  log: async (id) => (await http.get(`/photos/${id}/log`)).data.items,
  /** What the server knows of the file with this hash, or null if it never received one. */
  async verify(sha256) {
    try {
      return (await http.get(`/verify/${sha256}`)).data;
    } catch (error) {
      if (error.status === 404) return null;
      throw error;
    }
  },
};
