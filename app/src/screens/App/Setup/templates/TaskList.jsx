import { useCallback, useState } from 'react';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { MOST_CHECKLIST_ITEMS } from '@proof/domain/limits';
import ActionButton from '../../../../components/atoms/ActionButton';
import Caption from '../../../../components/atoms/Caption';
import { layout } from '../../../../styles/layout';
import TaskCard from './TaskCard';
import { taskRow } from './taskRows';

export default function TaskList() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const [addedKey, setAddedKey] = useState(null);
  const count = values.items.length;
  const full = count >= MOST_CHECKLIST_ITEMS;

  // Takes the task at `from` out of the list, and puts it back at `to` if that is given.
  const move = useCallback(
    (from, to) =>
      setValues((current) => {
        const items = current.items.filter((_, index) => index !== from);
        if (to !== undefined) items.splice(to, 0, current.items[from]);
        return { ...current, items };
      }),
    [setValues],
  );

  function add() {
    const row = taskRow({});
    setAddedKey(row.key);
    setValues({ ...values, items: [...values.items, row] });
  }

  return (
    <>
      {values.items.map(({ key }, index) => (
        <TaskCard key={key} index={index} last={index === count - 1} autoFocus={key === addedKey} onMove={move} />
      ))}
      <ActionButton kind="secondary" icon={faPlus} label={t('setup.templates.addTask')} disabled={full} onPress={add} />
      <Caption style={layout.centred}>
        {t(full ? 'setup.templates.full' : 'setup.templates.used', { used: count, max: MOST_CHECKLIST_ITEMS })}
      </Caption>
    </>
  );
}
