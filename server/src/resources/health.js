export const routes = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    async handler({ deps }) {
      await deps.db.read.selectFrom('companies').select('id').limit(1).execute();
      return { status: 'ok' };
    },
  },
];
