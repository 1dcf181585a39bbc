import { useSession } from './useSession';

export function useLogoUri() {
  const { serverUrl, company } = useSession();
  return company?.logoUrl ? `${serverUrl}${company.logoUrl}` : undefined;
}
