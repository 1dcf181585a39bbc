import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { settleFixes, shotFacts } from '../../services/capture/shotFacts';
import { makeWayFor } from '../../services/capture/shutterFirst';
import { useWorkspace } from '../useWorkspace';

const SHOT_ERRORS = ['capture_failed', 'photo_limit', 'photo_room_kept', 'visit_closed', 'not_checked_in'];

/**
 * `shoot({phase, itemId, pairedWith})` takes a picture and puts it on disk with its facts. Everything
 * else happens later, in the workshop. `problem` is the reason why the last shot was not saved.
 */
export function useShutter({ visit, location, takePicture }) {
  const { fieldWork, company } = useWorkspace();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const pending = useRef(null);

  async function takeAndSave(shot) {
    const facts = shotFacts({ shot, visit, company, position: location.latest });
    try {
      await fieldWork.addPhoto(visit.id, facts, await takePicture());
      return null;
    } catch (error) {
      return SHOT_ERRORS.includes(error.code) ? error.code : 'not_saved';
    }
  }

  async function shoot(shot) {
    if (pending.current) return;
    pending.current = takeAndSave(shot);
    makeWayFor(pending.current);
    setBusy(true);
    setProblem(await pending.current);
    pending.current = null;
    setBusy(false);
  }

  // Leaving would close the camera under a shot. One that then fails keeps the screen open to say so.
  // usePreventRemove would redraw every navigator twice for each shot.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!pending.current) return;
        event.preventDefault();
        if (!(await pending.current)) navigation.dispatch(event.data.action);
      }),
    [navigation],
  );

  // A write that fails here loses nothing: the wait for a fix ends by itself.
  const fresh = location.fix && location.latest;
  useEffect(() => {
    if (fresh && !busy) settleFixes(fieldWork, fresh).catch(() => {});
  }, [fieldWork, fresh, busy]);
  useEffect(() => () => void settleFixes(fieldWork, null).catch(() => {}), [fieldWork]);

  return { shoot, busy, problem };
}
