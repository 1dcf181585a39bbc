import { http } from './http';

export const companyApi = {
  update: (changes) => http.patch('/company', changes),
  removeLogo: () => http.delete('/company/logo'),
  setLogo(file) {
    const form = new FormData();
    form.append('file', file);
    return http.post('/company/logo', form, { timeout: 120_000, headers: { 'Content-Type': 'multipart/form-data' } });
  },
};
