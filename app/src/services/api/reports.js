import { collection } from './collection';
import { http } from './http';

const DOWNLOAD_TIMEOUT_MS = 180_000;

export const reportsApi = {
  deliveries: (visitId) => collection(`/visits/${visitId}/deliveries`).all(),
  resend: async (visitId, options = {}) => (await http.post(`/visits/${visitId}/report/resend`, options)).data,

  async download(visitId) {
    const options = { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS };
    return new Uint8Array((await http.get(`/visits/${visitId}/report`, options)).data);
  },
};
