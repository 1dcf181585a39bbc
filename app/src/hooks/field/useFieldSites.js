import { useSetupCopy } from './useSetupCopy';
import { useWorkspace } from '../useWorkspace';

export const useFieldSites = () => useSetupCopy(useWorkspace().fieldWork.sites);
