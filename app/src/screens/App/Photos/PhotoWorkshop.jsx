import StampEasel from '../../../components/photos/StampEasel';
import { usePhotoWorkshop } from '../../../hooks/capture/usePhotoWorkshop';

/** Mounted once for a signed-in worker, so that photos are stamped whichever screen is open. */
export default function PhotoWorkshop() {
  return <StampEasel ref={usePhotoWorkshop()} />;
}
