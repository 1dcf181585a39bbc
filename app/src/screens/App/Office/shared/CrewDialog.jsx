import { record } from '@proof/domain/schemas/fields';
import { assignmentFields } from '@proof/domain/schemas/visit';
import Caption from '../../../../components/atoms/Caption';
import FormDialog from '../../../../components/form/FormDialog';
import CrewFields from './CrewFields';

const crewSchema = record(assignmentFields);

/** Asks who should go, starting from the crew of `visit` if there is one. */
export default function CrewDialog({ visit, message, ...dialog }) {
  return (
    <FormDialog
      initialValues={{ crewIds: visit?.assignedIds ?? [], teamIds: visit?.teamIds ?? [] }}
      schema={crewSchema}
      {...dialog}
    >
      <Caption>{message}</Caption>
      <CrewFields />
    </FormDialog>
  );
}
