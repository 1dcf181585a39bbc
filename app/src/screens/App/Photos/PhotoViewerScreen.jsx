import BlackScreen from '../../../components/photos/BlackScreen';
import { useVisitPhotos } from '../../../hooks/capture/useVisitPhotos';
import ViewerPanel from './ViewerPanel';

export default function PhotoViewerScreen({ navigation, route }) {
  const { visitId, photoId } = route.params;
  const query = useVisitPhotos(visitId);
  const close = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('VisitDetail', { id: visitId });

  return (
    <BlackScreen query={query} onClose={close}>
      {(data) => (
        <ViewerPanel
          {...data}
          photoId={photoId}
          onShow={(id) => navigation.setParams({ photoId: id })}
          onClose={close}
        />
      )}
    </BlackScreen>
  );
}
