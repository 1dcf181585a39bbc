import { memo } from 'react';
import Picture from '../../../components/photos/Picture';
import { usePicture } from '../../../hooks/capture/usePicture';

function Thumbnail({ photo }) {
  return <Picture source={usePicture(photo, 'thumbnail').data} />;
}

const pictureOf = ({ photo }) => `${photo.id} ${photo.local?.thumbnailPath}`;

export default memo(Thumbnail, (before, after) => pictureOf(before) === pictureOf(after));
