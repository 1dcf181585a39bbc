import { useSetupCopy } from './useSetupCopy';
import { useWorkspace } from '../useWorkspace';

export const useFieldTemplates = () => useSetupCopy(useWorkspace().fieldWork.templates);
