/** The phone's clock at sending, as an ISO instant. A header that cannot be read is no reason to refuse work. */
export function deviceTimeOf(request) {
  const sent = request.headers['x-device-time'] ?? '';
  const time = new Date(/^\d{13}$/.test(sent) ? Number(sent) : /^\d{4}-/.test(sent) ? sent : NaN);
  return Number.isNaN(time.getTime()) ? undefined : time.toISOString();
}
