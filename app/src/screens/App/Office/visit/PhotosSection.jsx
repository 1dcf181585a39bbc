import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useTranslation } from 'react-i18next';
import SectionCard from '../../../../components/molecules/SectionCard';
import VisitGallery from '../../Photos/VisitGallery';

export default function PhotosSection({ visit }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('office.visit.photos')} icon={faCamera}>
      <VisitGallery visit={visit} />
    </SectionCard>
  );
}
