import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useTranslation } from 'react-i18next';
import SectionCard from '../../../../components/molecules/SectionCard';
import { tones } from '../../../../core/theme';
import SectionEntry from './SectionEntry';

export default function ChecklistSection({ visit: { checklist } }) {
  const { t } = useTranslation();
  if (checklist.length === 0) return null;
  const progress = { done: checklist.filter(({ done }) => done).length, total: checklist.length };
  const factsOf = ({ done, required, photoIds }) => [
    t(done ? 'office.checklist.done' : 'office.checklist.notDone'),
    required && t('office.checklist.required'),
    photoIds.length > 0 && t('office.checklist.photos', { count: photoIds.length }),
  ];
  return (
    <SectionCard title={t('office.checklist.title', progress)} icon={faListCheck}>
      {checklist.map((item) => (
        <SectionEntry
          key={item.itemId}
          icon={item.done ? faCircleCheck : faCircleMinus}
          tone={item.done ? tones.success : tones.neutral}
          title={item.label}
          lines={[
            factsOf(item).filter(Boolean).join(' · '),
            item.note && t('office.checklist.note', { note: item.note }),
          ]}
        />
      ))}
    </SectionCard>
  );
}
