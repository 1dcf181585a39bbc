import ReportWorkshop from '../screens/App/Field/ReportWorkshop';
import PhotoWorkshop from '../screens/App/Photos/PhotoWorkshop';

/** Stamps photos and prints reports behind whichever screen is open. */
export default function Workshops() {
  return (
    <>
      <PhotoWorkshop />
      <ReportWorkshop />
    </>
  );
}
