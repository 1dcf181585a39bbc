import Picture from '../../../components/photos/Picture';
import { usePicture } from '../../../hooks/capture/usePicture';

export default function Thumbnail({ photo }) {
  return <Picture source={usePicture(photo, 'thumbnail').data} />;
}
